package integration

import (
	"net/http"

	"github.com/google/uuid"

	"thikana/server/api"
)

// testThread is a conversation in which Ravi has asked "Is it available?" about Meera's listing.
type testThread struct {
	owner   *testClient
	renter  *testClient
	listing api.Listing
	id      uuid.UUID
	path    string
}

func (s *testServer) createThread() testThread {
	s.t.Helper()
	owner, renter := s.signIn("Meera"), s.signIn("Ravi")
	return renter.createThreadWith(owner)
}

// createThreadWith publishes a listing as owner, and sends the first message about it.
func (c *testClient) createThreadWith(owner *testClient) testThread {
	c.t.Helper()
	listing := owner.publishListing(nil)
	conversation := decodeBody[api.Conversation](c.postFirstMessage(listing, buildMessage("Is it available?")))
	return testThread{owner: owner, renter: c, listing: listing, id: conversation.ID, path: "/conversations/" + conversation.ID.String()}
}

func buildMessage(text string) object {
	return object{"id": uuid.New(), "text": text}
}

func (c *testClient) postFirstMessage(listing api.Listing, message object) testResponse {
	c.t.Helper()
	return c.post("/conversations", object{"listingId": listing.ID, "message": message})
}

func (c *testClient) postMessage(thread testThread, message object) testResponse {
	c.t.Helper()
	return c.post(thread.path+"/messages", message)
}

func (c *testClient) sendMessage(thread testThread, text string) api.Message {
	c.t.Helper()
	return decodeBody[api.Message](c.postMessage(thread, buildMessage(text)))
}

func (c *testClient) markRead(thread testThread, sequence int) {
	c.t.Helper()
	c.post(thread.path+"/read", object{"sequence": sequence}).requireStatus(http.StatusNoContent)
}

func (c *testClient) getConversation(thread testThread) api.Conversation {
	c.t.Helper()
	return decodeBody[api.Conversation](c.get(thread.path))
}

func (c *testClient) listConversations() []api.Conversation {
	c.t.Helper()
	return decodeBody[api.ConversationPage](c.get("/conversations")).Conversations
}

func (c *testClient) listMessageTexts(thread testThread) []string {
	c.t.Helper()
	var texts []string
	for _, message := range decodeBody[api.MessagePage](c.get(thread.path + "/messages")).Messages {
		texts = append(texts, message.Text)
	}
	return texts
}

func (c *testClient) listLeads() []api.Lead {
	c.t.Helper()
	return decodeBody[api.LeadPage](c.get("/leads")).Leads
}

func (c *testClient) getBadges() api.Badges {
	c.t.Helper()
	return decodeBody[api.Badges](c.get("/me/badges"))
}

func (c *testClient) listNotifications() []api.Notification {
	c.t.Helper()
	return decodeBody[api.NotificationList](c.get("/notifications")).Notifications
}
