package httpapi

import (
	"cmp"
	"fmt"
	"net"
	"net/http"
	"slices"
	"time"

	"github.com/go-chi/httprate"
	"github.com/google/uuid"
	"github.com/realclientip/realclientip-go"

	"thikana/server/internal/apperror"
	"thikana/server/internal/config"
)

// rateLimit is the number of requests allowed in a sliding window, in each process. A signed-in caller
// is counted by user when perUser is set. Any other is counted by address, with a higher limit,
// because carriers put many phones behind one address.
type rateLimit struct {
	perUser    int
	perAddress int
	window     time.Duration
	message    string
}

// rateLimits is keyed by the operationId in openapi.yaml.
var rateLimits = map[string]rateLimit{
	"requestCode":       {perAddress: 100, window: 10 * time.Minute, message: "Too many codes were asked for from your network. Try again in 10 minutes"},
	"verifyCode":        {perAddress: 200, window: 10 * time.Minute, message: "Too many codes were tried from your network. Try again in 10 minutes"},
	"getListingPhone":   {perUser: 60, perAddress: 120, window: time.Hour, message: "You have called many owners in the last hour. Send a message, or try again later"},
	"startConversation": {perUser: 60, window: time.Hour, message: "You have written to many owners in the last hour. Please try again later"},
	"sendMessage":       {perUser: 120, window: time.Minute, message: "You are sending messages very quickly. Try again in a minute"},
	"uploadPhoto":       {perUser: 300, window: time.Hour, message: "You have added many photos in the last hour. Please try again later"},
	"recordEvent":       {perUser: 300, perAddress: 1200, window: time.Minute, message: "Too many requests. Try again in a minute"},
	"reportListing":     {perUser: 30, window: time.Hour, message: "You have sent many reports in the last hour. Please try again later"},
}

// rateLimiter applies rateLimits.
type rateLimiter struct {
	counters          map[string]*httprate.RateLimiter
	trustedProxies    []net.IPNet
	forwardedStrategy realclientip.Strategy
}

func newRateLimiter(config config.Config) (*rateLimiter, error) {
	trustedProxies, err := realclientip.AddressesAndRangesToIPNets(config.HTTP.TrustedProxies...)
	if err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES must be IP addresses or CIDR ranges, separated by commas: %w", err)
	}
	limiter := &rateLimiter{
		counters:          map[string]*httprate.RateLimiter{},
		trustedProxies:    trustedProxies,
		forwardedStrategy: realclientip.Must(realclientip.NewRightmostTrustedRangeStrategy("X-Forwarded-For", trustedProxies)),
	}
	if !config.DisableRateLimits {
		for operationID, limit := range rateLimits {
			limiter.counters[operationID] = httprate.NewRateLimiter(
				cmp.Or(limit.perAddress, limit.perUser), limit.window, httprate.WithResponseHeaders(httprate.ResponseHeaders{}))
		}
	}
	return limiter, nil
}

// limitRate refuses a request over the limit of operationID. It must run inside authenticate.
func (l *rateLimiter) limitRate(operationID string, next http.Handler) http.Handler {
	return streamHandler(func(w http.ResponseWriter, r *http.Request) error {
		if err := l.countRequest(w, r, operationID); err != nil {
			return err
		}
		next.ServeHTTP(w, r)
		return nil
	})
}

// countRequest counts r, or returns a refusal when its caller is over the limit of operationID.
func (l *rateLimiter) countRequest(w http.ResponseWriter, r *http.Request, operationID string) error {
	counter, limit := l.counters[operationID], rateLimits[operationID]
	if counter == nil {
		return nil
	}
	var isOverLimit bool
	if userID := getUserID(r.Context()); userID != uuid.Nil && limit.perUser > 0 {
		isOverLimit = counter.OnLimit(w, r.WithContext(httprate.WithRequestLimit(r.Context(), limit.perUser)), userID.String())
	} else if limit.perAddress > 0 {
		// CanonicalizeIP counts an IPv6 /64, which is one subscriber, as one address.
		isOverLimit = counter.OnLimit(w, r, httprate.CanonicalizeIP(l.findClientAddress(r)))
	}
	if isOverLimit {
		return apperror.NewRateLimited(limit.message, limit.window)
	}
	return nil
}

// findClientAddress returns the peer's address, or the address that the peer forwards when it is a trusted proxy.
func (l *rateLimiter) findClientAddress(r *http.Request) string {
	peer := realclientip.RemoteAddrStrategy{}.ClientIP(r.Header, r.RemoteAddr)
	if !slices.ContainsFunc(l.trustedProxies, func(proxy net.IPNet) bool { return proxy.Contains(net.ParseIP(peer)) }) {
		return peer
	}
	return cmp.Or(l.forwardedStrategy.ClientIP(r.Header, r.RemoteAddr), peer)
}
