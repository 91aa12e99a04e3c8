package httpapi

import "net/http"

func (h *handler) getTile(w http.ResponseWriter, r *http.Request) error { return errRouteNotFound }
