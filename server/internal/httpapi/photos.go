package httpapi

import "net/http"

func (h *handler) getPhoto(w http.ResponseWriter, r *http.Request) error { return errRouteNotFound }

func (h *handler) getCardPhoto(w http.ResponseWriter, r *http.Request) error { return errRouteNotFound }

func (h *handler) uploadPhoto(w http.ResponseWriter, r *http.Request) error { return errRouteNotFound }
