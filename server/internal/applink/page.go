package applink

import (
	"bytes"
	_ "embed"
	"html/template"
)

//go:embed page.html
var pageSource string

var pageTemplate = template.Must(template.New("page").Parse(pageSource))

// RenderPage returns a page that opens link, which must come from Allowlist.BuildURL. The page also has a button,
// since a browser may refuse to open an app without a tap.
func RenderPage(link string) (*bytes.Buffer, error) {
	var page bytes.Buffer
	return &page, pageTemplate.Execute(&page, template.URL(link))
}
