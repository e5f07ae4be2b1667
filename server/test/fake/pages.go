package fake

import (
	"embed"
	"encoding/json"
	"html/template"
	"net/http"
	"net/url"
	"strings"
)

var (
	//go:embed pages
	pageFiles     embed.FS
	pageTemplates = template.Must(template.ParseFS(pageFiles, "pages/*.html"))
)

func writePage(w http.ResponseWriter, status int, name string, data any) {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Cache-Control", "no-store")
	w.WriteHeader(status)
	if err := pageTemplates.ExecuteTemplate(w, name+".html", data); err != nil {
		panic(err)
	}
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body)
}

func mustParseURL(address string) *url.URL {
	parsed, err := url.Parse(address)
	if err != nil {
		panic(err)
	}
	return parsed
}

// makeRelative removes base's origin from target, so that a phone stays on the address by which it reached the server.
func makeRelative(base *url.URL, target string) string {
	if path, hasOrigin := strings.CutPrefix(target, base.Scheme+"://"+base.Host+"/"); hasOrigin {
		return "/" + path
	}
	return target
}
