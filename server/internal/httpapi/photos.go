package httpapi

import (
	"context"
	"errors"
	"io/fs"
	"net/http"
	"os"
	"time"

	"github.com/google/uuid"

	"thikana/server/internal/apperror"
	"thikana/server/internal/photo"
)

const (
	// The margin covers the multipart boundaries and part headers.
	maxUploadBodyBytes = photo.MaxFileBytes + 16<<10
	// A larger upload goes to a temporary file, so that slow uploads hold little memory.
	uploadMemoryBytes = 64 << 10
)

var errMissingPhoto = apperror.NewFieldError("photo", "The request must be multipart/form-data with a file in the field photo")

func (h *handler) getPhoto(w http.ResponseWriter, r *http.Request) error {
	return h.servePhoto(w, r, photo.VariantFull)
}

func (h *handler) getCardPhoto(w http.ResponseWriter, r *http.Request) error {
	return h.servePhoto(w, r, photo.VariantCard)
}

func (h *handler) servePhoto(w http.ResponseWriter, r *http.Request, variant photo.Variant) error {
	photoID, err := uuid.Parse(r.PathValue("id"))
	if err != nil {
		return photo.ErrNotFound
	}
	content, err := h.Photos.OpenPhoto(r.Context(), photoID, variant)
	if err != nil {
		return err
	}
	defer content.Close()

	w.Header().Set("Content-Type", "image/jpeg")
	// private keeps a shared cache from serving a photo after its removal.
	w.Header().Set("Cache-Control", "private, max-age=31536000, immutable")
	w.Header().Set("ETag", `"`+photoID.String()+`"`)
	http.ServeContent(w, r, "", time.Time{}, content)
	return nil
}

func (h *handler) uploadPhoto(w http.ResponseWriter, r *http.Request) error {
	ownerID := getUserID(r.Context())
	if ownerID == uuid.Nil {
		return apperror.ErrUnauthenticated
	}
	if r.ContentLength > maxUploadBodyBytes {
		return photo.ErrFileTooLarge
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxUploadBodyBytes)
	if err := r.ParseMultipartForm(uploadMemoryBytes); err != nil {
		return translateUploadError(err)
	}
	defer r.MultipartForm.RemoveAll()
	file, header, err := r.FormFile("photo")
	if err != nil {
		return translateUploadError(err)
	}
	defer file.Close()

	uploaded, err := h.Photos.UploadPhoto(r.Context(), ownerID, file, header.Size)
	if err != nil {
		return err
	}
	writeJSON(w, http.StatusCreated, uploaded)
	return nil
}

func translateUploadError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return photo.ErrFileTooLarge
	}
	if errors.Is(err, os.ErrDeadlineExceeded) || errors.Is(err, context.DeadlineExceeded) {
		return errSlowBody
	}
	// A failure of the temporary file is the server's.
	if _, ok := errors.AsType[*fs.PathError](err); ok {
		return err
	}
	return errMissingPhoto
}
