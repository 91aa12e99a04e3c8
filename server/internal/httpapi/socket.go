package httpapi

import "net/http"

func (h *handler) openSocket(w http.ResponseWriter, r *http.Request) error { return errRouteNotFound }
