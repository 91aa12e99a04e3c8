package seed

import (
	"context"
	"time"

	"thikana/server/api"
)

const (
	// visitorCount is the number of renters, besides the test renter, who save and enquire.
	visitorCount    = 14
	messageInterval = 9 * time.Minute
)

// thread is a conversation whose messages alternate, starting with the renter's.
type thread struct {
	// visitorIndex 0 is the test renter.
	visitorIndex int
	age          time.Duration
	messages     []string
	isClosed     bool
}

var (
	flatEnquiries = []thread{
		{visitorIndex: 1, age: 9 * day, isClosed: true, messages: []string{
			"Hello, is the rent negotiable?", "Sorry, the rent is fixed. Maintenance covers water and the lift.", "Understood, thank you.",
		}},
		{visitorIndex: 0, age: 26 * time.Hour, messages: []string{
			"Hi, is this flat still available? I am moving to Bengaluru next month.", "Yes, it is. Would you like to see it?",
			"Yes please. Does Saturday morning work?", "Saturday at 11 is good. Call me when you reach the gate.",
		}},
		{visitorIndex: 2, age: 5 * time.Hour, messages: []string{"We are a family of three. Can we visit this evening?"}},
		{visitorIndex: 3, age: 40 * time.Minute, messages: []string{"Is the parking covered? And how far is the bus stop?"}},
	}
	villaEnquiries = []thread{
		{visitorIndex: 4, age: 6 * day, messages: []string{"Would you consider a two-year lease?", "Yes, gladly. Do come and see the house first."}},
		{visitorIndex: 5, age: 2 * day, messages: []string{"Is there a school bus stop near the community?"}},
	}
	marketEnquiries = []thread{
		{age: 20 * time.Hour, messages: []string{"Is it available?", "Yes. You can visit any day after 6 pm.", "Thank you, I will come on Friday."}},
		{age: 3 * time.Hour, messages: []string{"Hello, is there power backup?"}},
	}
)

// seedThread leaves only the last message unread.
func (s *seeder) seedThread(ctx context.Context, subject plannedListing, renter account, enquiry thread) error {
	conversations := s.services.Conversations
	var started api.Conversation
	err := s.runAt(enquiry.age, func() (err error) {
		event := api.ContactEvent{ID: s.generateID(), ListingID: subject.id, Kind: api.EventKindMessage}
		if err := s.services.Statistics.RecordEvent(ctx, renter.id, event); err != nil {
			return err
		}
		message := api.MessageInput{ID: s.generateID(), Text: enquiry.messages[0]}
		started, err = conversations.StartConversation(ctx, renter.id, api.ConversationInput{ListingID: subject.id, Message: message})
		return err
	})
	if err != nil {
		return err
	}

	senderID, recipientID := subject.ownerID, renter.id
	for sequence := 1; sequence < len(enquiry.messages); sequence++ {
		err := s.runAt(enquiry.age-time.Duration(sequence)*messageInterval, func() error {
			if err := conversations.MarkRead(ctx, senderID, started.ID, sequence); err != nil {
				return err
			}
			_, err := conversations.SendMessage(ctx, senderID, started.ID, api.MessageInput{ID: s.generateID(), Text: enquiry.messages[sequence]})
			return err
		})
		if err != nil {
			return err
		}
		senderID, recipientID = recipientID, senderID
	}

	if !enquiry.isClosed {
		return nil
	}
	if err := conversations.MarkRead(ctx, subject.ownerID, started.ID, len(enquiry.messages)); err != nil {
		return err
	}
	_, err = conversations.UpdateLeadStatus(ctx, subject.ownerID, started.ID, api.LeadStatusClosed)
	return err
}
