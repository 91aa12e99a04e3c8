package main

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"thikana/server/internal/clock"
	"thikana/server/internal/mail"
	"thikana/server/internal/moderation"
)

// operatorCommand returns the text to print.
type operatorCommand func(ctx context.Context, operator *moderation.Operator, arguments []string) (string, error)

func withOperator(run operatorCommand) func(context.Context, invocation) error {
	return func(ctx context.Context, call invocation) error {
		mailer, err := mail.NewSender(call.config.Mail)
		if err != nil {
			return err
		}
		output, err := run(ctx, moderation.NewOperator(call.pool, time.Now, mailer, call.config.OperatorContact), call.arguments)
		if err != nil {
			return err
		}
		_, err = fmt.Println(output)
		return err
	}
}

func listReports(ctx context.Context, operator *moderation.Operator, _ []string) (string, error) {
	listings, err := operator.ListOpenReports(ctx)
	if len(listings) == 0 {
		return "No open reports.", err
	}
	blocks := make([]string, len(listings))
	for index, listing := range listings {
		blocks[index] = formatReportedListing(listing)
	}
	return strings.Join(blocks, "\n\n"), nil
}

func dismissReports(ctx context.Context, operator *moderation.Operator, arguments []string) (string, error) {
	listingID, err := parseListingID(arguments[0])
	if err != nil {
		return "", err
	}
	reportCount, err := operator.DismissReports(ctx, listingID)
	return fmt.Sprintf("Reports dismissed: %d.", reportCount), err
}

func removeListing(ctx context.Context, operator *moderation.Operator, arguments []string) (string, error) {
	listingID, err := parseListingID(arguments[0])
	if err != nil {
		return "", err
	}
	return "Removed the listing and told its owner.", operator.RemoveListing(ctx, listingID, arguments[1])
}

func suspendUser(ctx context.Context, operator *moderation.Operator, arguments []string) (string, error) {
	return "Suspended the user and told them.", operator.SuspendUser(ctx, arguments[0], arguments[1])
}

func restoreUser(ctx context.Context, operator *moderation.Operator, arguments []string) (string, error) {
	return "Restored the user and told them.", operator.RestoreUser(ctx, arguments[0])
}

func parseListingID(argument string) (uuid.UUID, error) {
	listingID, err := uuid.Parse(strings.TrimSpace(argument))
	if err != nil {
		return uuid.Nil, fmt.Errorf("LISTING_ID must be a UUID, got %q", argument)
	}
	return listingID, nil
}

// formatReportedListing quotes users' text with %q, which escapes the newlines, terminal control
// sequences and bidirectional overrides that could forge output.
func formatReportedListing(listing moderation.ReportedListing) string {
	owner := fmt.Sprintf("%s %q %q", listing.OwnerID, listing.OwnerName, listing.OwnerEmail)
	if listing.IsOwnerSuspended {
		owner += " (suspended)"
	}
	lines := []string{
		fmt.Sprintf("Listing %s (%s)", listing.ID, listing.Status),
		fmt.Sprintf("  Reports:     %s", formatReasonCounts(listing.Reasons)),
		fmt.Sprintf("  Reporters:   %d, since %s", listing.ReporterCount, listing.FirstReportedAt.In(clock.India).Format("2006-01-02 15:04 MST")),
		fmt.Sprintf("  Owner:       %s", owner),
		fmt.Sprintf("  Home:        %s in %s, %s, rent ₹%d", listing.Type, listing.LocalityName, listing.City, listing.Rent),
		fmt.Sprintf("  Building:    %q", listing.BuildingName),
		fmt.Sprintf("  Description: %q", listing.Description),
	}
	for _, photoID := range listing.PhotoIDs {
		lines = append(lines, fmt.Sprintf("  Photo:       /photos/%s", photoID))
	}
	return strings.Join(lines, "\n")
}

func formatReasonCounts(reasons []string) string {
	counts := map[string]int{}
	for _, reason := range reasons {
		counts[reason]++
	}
	var entries []string
	for _, reason := range slices.Sorted(maps.Keys(counts)) {
		entries = append(entries, fmt.Sprintf("%d %s", counts[reason], reason))
	}
	return strings.Join(entries, ", ")
}
