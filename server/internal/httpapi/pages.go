package httpapi

import (
	"embed"
	"errors"
	"html/template"
	"net/http"

	"thikana/server/internal/account"
)

//go:embed pages
var pageFiles embed.FS

var pageTemplates = template.Must(template.ParseFS(pageFiles, "pages/*.html"))

var pageHeaders = map[string]string{
	"Content-Security-Policy": "default-src 'none'; style-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
	"Referrer-Policy":         "no-referrer",
}

// pageHandler serves the HTML pages. They use no cookie and no script, so a forged form gains nothing.
type pageHandler struct {
	accounts        *account.Service
	limiter         *rateLimiter
	operatorContact string
}

type pageData struct {
	OperatorContact string
	Email           string
	ErrorMessage    string
}

func (p *pageHandler) listRoutes() map[string]streamHandler {
	return map[string]streamHandler{
		"GET /pages.css":               serveStylesheet,
		"GET /terms":                   p.showPage("terms.html"),
		"GET /privacy":                 p.showPage("privacy.html"),
		"GET /delete-account":          p.showPage("delete_account.html"),
		"POST /delete-account":         p.requestDeletionCode,
		"POST /delete-account/confirm": p.confirmDeletion,
	}
}

func serveStylesheet(w http.ResponseWriter, r *http.Request) error {
	http.ServeFileFS(w, r, pageFiles, "pages/pages.css")
	return nil
}

func (p *pageHandler) showPage(name string) streamHandler {
	return func(w http.ResponseWriter, r *http.Request) error { return p.renderPage(w, r, name, nil) }
}

func (p *pageHandler) requestDeletionCode(w http.ResponseWriter, r *http.Request) error {
	email := r.PostFormValue("email")
	isResend := r.PostForm.Has("code")
	err := p.limiter.countRequest(w, r, "requestCode")
	if err == nil {
		err = p.accounts.RequestDeletionCode(r.Context(), email)
	}
	// A refused resend stays on the code form, where the earlier code still works.
	if err != nil && !isResend {
		return p.renderPage(w, r, "delete_account.html", err)
	}
	return p.renderPage(w, r, "confirm_deletion.html", err)
}

func (p *pageHandler) confirmDeletion(w http.ResponseWriter, r *http.Request) error {
	err := p.limiter.countRequest(w, r, "verifyCode")
	if err == nil {
		err = p.accounts.DeleteByCode(r.Context(), r.PostFormValue("email"), r.PostFormValue("code"))
	}
	switch {
	case errors.Is(err, account.ErrNoAccount):
		return p.renderPage(w, r, "delete_account.html", err)
	case err != nil:
		return p.renderPage(w, r, "confirm_deletion.html", err)
	}
	return p.renderPage(w, r, "account_deleted.html", nil)
}

// renderPage writes the template called name. A failure that is not nil sets the status and is shown on the page.
func (p *pageHandler) renderPage(w http.ResponseWriter, r *http.Request, name string, failure error) error {
	data := pageData{OperatorContact: p.operatorContact, Email: r.PostFormValue("email")}
	if email, err := account.NormalizeEmail(data.Email); err == nil {
		data.Email = email
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	if failure != nil {
		status, body := translateError(w, r, failure)
		data.ErrorMessage = body.Message
		w.WriteHeader(status)
	}
	return pageTemplates.ExecuteTemplate(w, name, data)
}
