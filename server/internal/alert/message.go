package alert

import (
	"fmt"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"thikana/server/api"
	"thikana/server/internal/notification"
)

// indianPrinter groups digits by lakhs: 1,25,000.
var indianPrinter = message.NewPrinter(language.MustParse("en-IN"))

// buildRequest opens the listing for a single match, and the saved search for several.
func buildRequest(alert dueAlert, summary api.ListingSummary) notification.Request {
	request := notification.Request{UserID: alert.UserID, Topic: notification.TopicSearchAlert}
	if alert.ListingCount == 1 {
		request.Title = "1 new home"
		request.Body = fmt.Sprintf("%s matches your search “%s”", describeListing(summary), alert.SearchName)
		request.Target = api.NotificationTarget{Screen: api.TargetScreenListing, ID: &alert.ListingID}
		return request
	}
	request.Title = indianPrinter.Sprintf("%d new homes", alert.ListingCount)
	request.Body = fmt.Sprintf("They match your search “%s”", alert.SearchName)
	request.Target = api.NotificationTarget{Screen: api.TargetScreenSavedSearch, ID: &alert.SearchID}
	return request
}

// describeListing returns a phrase such as "2 BHK flat in HSR Layout at ₹20,000".
func describeListing(summary api.ListingSummary) string {
	var kind string
	switch {
	case summary.Type == api.PropertyTypePg:
		kind = "PG"
	case summary.Type == api.PropertyTypeSharedRoom:
		kind = "Shared room"
	case summary.IsRoomKitchen != nil && *summary.IsRoomKitchen:
		kind = fmt.Sprintf("1 RK %s", summary.Type)
	default:
		kind = fmt.Sprintf("%d BHK %s", *summary.Bedrooms, summary.Type)
	}
	return indianPrinter.Sprintf("%s in %s at ₹%d", kind, summary.LocalityName, summary.Rent)
}
