package integration

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thikana/server/internal/photo"
)

func (s *testServer) listPhotoFiles() []string {
	s.t.Helper()
	paths, err := filepath.Glob(filepath.Join(s.Config.DataDirectory, "photos", "*", "*"))
	require.NoError(s.t, err)
	return paths
}

func TestPhotoIsServedWithoutTokenAsImmutableJPEG(t *testing.T) {
	server := startServer(t)
	uploaded := server.signIn("Owner").uploadPhoto()

	for _, path := range []string{uploaded.URL, uploaded.URL + "/card"} {
		actual := server.newAnonymousClient().get(path).requireStatus(http.StatusOK)

		require.Equal(t, "image/jpeg", actual.header.Get("Content-Type"))
		require.Contains(t, actual.header.Get("Cache-Control"), "immutable")
		_, err := jpeg.Decode(bytes.NewReader(actual.body))
		require.NoError(t, err)
	}
}

func TestUnknownPhotoIsNotFound(t *testing.T) {
	client := startServer(t).newAnonymousClient()

	client.get("/photos/" + uuid.NewString()).requireError(http.StatusNotFound)
	client.get("/photos/not-an-id/card").requireError(http.StatusNotFound)
}

func TestUploadNeedsSignIn(t *testing.T) {
	startServer(t).newAnonymousClient().uploadFile([]byte("content")).requireError(http.StatusUnauthorized)
}

func TestUploadLimitIsExactly10MB(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	content := make([]byte, photo.MaxFileBytes+1)
	copy(content, owner.get(owner.uploadPhoto().URL).body)

	owner.uploadFile(content[:photo.MaxFileBytes]).requireStatus(http.StatusCreated)
	require.Equal(t, "A photo can be at most 10 MB", owner.uploadFile(content).requireError(http.StatusRequestEntityTooLarge).Message)
}

func TestUploadOfOtherFormatNamesAcceptedOnes(t *testing.T) {
	server := startServer(t)

	actual := server.signIn("Owner").uploadFile([]byte("%PDF-1.7 rental agreement")).requireError(http.StatusUnsupportedMediaType)

	require.Equal(t, "Choose a JPEG, PNG or WebP photo", actual.Message)
	require.Empty(t, server.listPhotoFiles())
}

func TestUploadWithoutMultipartBodyNamesTheField(t *testing.T) {
	actual := startServer(t).signIn("Owner").post("/photos", object{}).requireError(http.StatusBadRequest)

	require.Contains(t, actual.FieldErrors, "photo")
}
