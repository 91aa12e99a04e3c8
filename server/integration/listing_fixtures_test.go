package integration

import (
	"bytes"
	"image"
	"image/jpeg"
	"maps"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

const dayLength = 24 * time.Hour

// The default listing's position, in HSR Layout, Bengaluru.
const (
	hsrLayoutLat = 12.9116
	hsrLayoutLng = 77.6389
)

// uploadFile sends content as the multipart field photo.
func (c *testClient) uploadFile(content []byte) testResponse {
	c.t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("photo", "photo.jpg")
	require.NoError(c.t, err)
	_, err = part.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, writer.Close())
	return c.sendRequest(http.MethodPost, "/photos", http.Header{"Content-Type": {writer.FormDataContentType()}}, body.Bytes())
}

// uploadPhoto uploads a small JPEG.
func (c *testClient) uploadPhoto() api.Photo {
	c.t.Helper()
	var content bytes.Buffer
	require.NoError(c.t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 24, 16)), nil))
	return decodeBody[api.Photo](c.uploadFile(content.Bytes()))
}

// buildListingInput returns a valid 2 BHK flat at ₹20,000 in HSR Layout, with overrides applied.
// It uploads a photo unless overrides has photoIds.
func (c *testClient) buildListingInput(overrides object) object {
	c.t.Helper()
	input := object{
		"type": "flat", "bedrooms": 2, "furnishing": "semi", "parking": "car",
		"lat": hsrLayoutLat, "lng": hsrLayoutLng, "rent": 20000, "deposit": 6000, "contactPhone": "98450 12345",
	}
	if _, hasPhotos := overrides["photoIds"]; !hasPhotos {
		input["photoIds"] = []uuid.UUID{c.uploadPhoto().ID}
	}
	maps.Copy(input, overrides)
	return input
}

// saveDraft creates a draft with exactly the fields in input.
func (c *testClient) saveDraft(input object) api.Listing {
	c.t.Helper()
	return decodeBody[api.Listing](c.put("/listings/"+uuid.NewString(), input))
}

// publishListing publishes buildListingInput(overrides).
func (c *testClient) publishListing(overrides object) api.Listing {
	c.t.Helper()
	return decodeBody[api.Listing](c.post(buildListingPath(c.saveDraft(c.buildListingInput(overrides)))+"/publish", nil))
}

func buildListingPath(listing api.Listing) string {
	return "/listings/" + listing.ID.String()
}

// applyAction posts publish, pause, resume or renew, and returns the listing.
func (c *testClient) applyAction(listing api.Listing, action string) api.Listing {
	c.t.Helper()
	return decodeBody[api.Listing](c.post(buildListingPath(listing)+"/"+action, nil))
}

func (c *testClient) reloadListing(listing api.Listing) api.Listing {
	c.t.Helper()
	return decodeBody[api.Listing](c.get(buildListingPath(listing)))
}

// createListingWithStatus returns a valid listing that has reached status. Expiry moves the clock by 31 days.
func (s *testServer) createListingWithStatus(owner *testClient, status api.ListingStatus) api.Listing {
	s.t.Helper()
	listing := owner.saveDraft(owner.buildListingInput(nil))
	if status != api.ListingStatusDraft {
		owner.applyAction(listing, "publish")
	}
	switch status {
	case api.ListingStatusPaused:
		owner.applyAction(listing, "pause")
	case api.ListingStatusExpired:
		s.Clock.Advance(31 * dayLength)
		s.runJob("expire-listings")
	case api.ListingStatusRemoved:
		owner.delete(buildListingPath(listing)).requireStatus(http.StatusNoContent)
	}
	listing = owner.reloadListing(listing)
	require.Equal(s.t, status, listing.Status)
	return listing
}
