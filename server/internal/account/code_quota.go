package account

import (
	"time"

	"thikana/server/internal/apperror"
)

const (
	resendInterval = 60 * time.Second
	// An address has an allowance of maxCodeBurst codes, and regains one each codeRefillInterval. With
	// maxCodeAttempts, that bounds sustained guessing at 120 of the million codes a day.
	maxCodeBurst       = 10
	codeRefillInterval = time.Hour
)

// codeQuota is the rate-limit state of one address.
type codeQuota struct {
	ResendAt time.Time
	// RestoredAt is when the allowance is whole again.
	RestoredAt time.Time
}

// check returns a refusal unless the address may be sent a code at now.
func (q codeQuota) check(now time.Time) error {
	if refillAt := q.RestoredAt.Add(-(maxCodeBurst - 1) * codeRefillInterval); now.Before(refillAt) {
		return apperror.NewRateLimited("We have sent many codes to this address. Please try again in an hour", refillAt.Sub(now))
	}
	if now.Before(q.ResendAt) {
		return apperror.NewRateLimited("We have just sent a code. Wait a minute before asking for another", q.ResendAt.Sub(now))
	}
	return nil
}

// computeNextRestoredAt returns RestoredAt after one more code is sent at now.
func (q codeQuota) computeNextRestoredAt(now time.Time) time.Time {
	return now.Add(max(q.RestoredAt.Sub(now), 0) + codeRefillInterval)
}
