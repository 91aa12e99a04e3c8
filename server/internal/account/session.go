package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/internal/apperror"
	"thikana/server/internal/database"
	"thikana/server/internal/realtime"
)

const sessionLifetime = 180 * 24 * time.Hour

// Session identifies an authenticated caller.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
}

// Authenticate returns the live session that token names.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.deriveSigningKey(), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now))
	if err != nil {
		return Session{}, apperror.ErrUnauthenticated
	}

	session, err := database.QueryOne[Session](ctx, s.pool, `SELECT id, user_id FROM sessions WHERE id = $1`, claims.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, apperror.ErrUnauthenticated
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session: %w", err)
	}
	return session, nil
}

// SignOut revokes session and closes its sockets.
func (s *Service) SignOut(ctx context.Context, session Session) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, session.ID); err != nil {
			return fmt.Errorf("delete session: %w", err)
		}
		return realtime.PublishRevocation(ctx, tx, session.UserID)
	})
}

// RevokeSessions deletes every session of userID, and closes the user's sockets when tx commits.
func RevokeSessions(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM sessions WHERE user_id = $1`, userID); err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	return realtime.PublishRevocation(ctx, tx, userID)
}

// createSession inserts a session for userID and returns its bearer token.
func (s *Service) createSession(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (string, error) {
	sessionID := uuid.New()
	expiresAt := s.clock.Now().Add(sessionLifetime)
	_, err := tx.Exec(ctx, `INSERT INTO sessions (id, user_id, expires_at) VALUES ($1, $2, $3)`, sessionID, userID, expiresAt)
	if err != nil {
		return "", fmt.Errorf("insert session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.deriveSigningKey())
}

func (s *Service) deriveSigningKey() []byte {
	return s.computeMAC("key", "token")
}
