package account

import (
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/database"
	"thikana/server/internal/phone"
	"thikana/server/internal/usertext"
)

const (
	minDisplayNameLength = 2
	maxDisplayNameLength = 40
)

// GetUser returns the profile of userID.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	return readUser(ctx, s.pool, userID)
}

// UpdateUser applies the fields that are present in update.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update api.UserUpdate) (api.User, error) {
	fieldErrors := map[string]string{}

	var displayName *string
	if update.DisplayName != nil {
		displayName = new(usertext.NormalizeLine(*update.DisplayName))
		length := utf8.RuneCountInString(*displayName)
		if length < minDisplayNameLength || length > maxDisplayNameLength || usertext.IsBlank(*displayName) {
			fieldErrors["displayName"] = "Your name must be 2 to 40 characters long"
		}
	}
	var phoneNumber *string
	if typedPhone, err := update.Phone.Get(); err == nil && strings.TrimSpace(typedPhone) != "" {
		normalizedPhone, isValid := phone.Normalize(typedPhone)
		if !isValid {
			fieldErrors["phone"] = phone.InvalidMessage
		}
		phoneNumber = &normalizedPhone
	}
	if len(fieldErrors) > 0 {
		return api.User{}, apperror.NewFieldErrors(fieldErrors)
	}

	var settings api.NotificationSettings
	if update.NotificationSettings != nil {
		settings = *update.NotificationSettings
	}
	_, err := s.pool.Exec(ctx, `
		UPDATE users SET
			display_name = coalesce($2, display_name),
			phone = CASE WHEN $3 THEN $4 ELSE phone END,
			notify_search_alerts = coalesce($5, notify_search_alerts),
			notify_messages = coalesce($6, notify_messages),
			notify_message_emails = coalesce($7, notify_message_emails),
			notify_listing_expiry = coalesce($8, notify_listing_expiry)
		WHERE id = $1`,
		userID, displayName, update.Phone.IsSpecified(), phoneNumber,
		settings.SearchAlerts, settings.Messages, settings.MessageEmails, settings.ListingExpiry)
	if err != nil {
		return api.User{}, fmt.Errorf("update user: %w", err)
	}
	return readUser(ctx, s.pool, userID)
}

func readUser(ctx context.Context, querier database.Querier, userID uuid.UUID) (api.User, error) {
	user, err := database.QueryOne[api.User](ctx, querier, `
		SELECT id, email, display_name, phone, created_at,
			json_build_object(
				'searchAlerts', notify_search_alerts, 'messages', notify_messages,
				'messageEmails', notify_message_emails, 'listingExpiry', notify_listing_expiry
			) AS notification_settings
		FROM users WHERE id = $1`, userID)
	if err != nil {
		return api.User{}, fmt.Errorf("read user: %w", err)
	}
	return user, nil
}
