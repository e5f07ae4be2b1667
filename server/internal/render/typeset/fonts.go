package typeset

import (
	"bytes"
	"embed"
	"fmt"
	"io/fs"
	"path"
	"strings"
	"sync"

	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/language"
)

// Fallback font IDs. A font's ID is its file name without the extension.
const (
	condensedFontID = "oswald"
	sansFontID      = "noto-sans"
	japaneseFontID  = "noto-sans-jp"
	koreanFontID    = "noto-sans-kr"
	chineseFontID   = "noto-sans-sc"
	emojiFontID     = "noto-color-emoji"
)

//go:embed fonts/*.ttf fonts/licenses
var fontFiles embed.FS

// fontLoaders parse each font on first use, since the CJK and emoji fonts take tens of megabytes of heap.
var fontLoaders = createFontLoaders()

// similarFontIDs lists the fonts of a similar design that are tried before the script's own fallback.
var similarFontIDs = map[string][]string{
	"anton":      {condensedFontID},
	"bangers":    {condensedFontID},
	"bebas-neue": {"anton", condensedFontID},
}

var scriptFontIDs = map[language.Script][]string{
	language.Arabic:     {"noto-sans-arabic"},
	language.Hebrew:     {"noto-sans-hebrew"},
	language.Devanagari: {"noto-sans-devanagari"},
	language.Bengali:    {"noto-sans-bengali"},
	language.Tamil:      {"noto-sans-tamil"},
	language.Thai:       {"noto-sans-thai"},
	language.Hiragana:   {japaneseFontID},
	language.Katakana:   {japaneseFontID},
	language.Hangul:     {koreanFontID},
	language.Bopomofo:   {chineseFontID},
	language.Han:        {chineseFontID, japaneseFontID, koreanFontID},
}

// symbolFontIDs are tried last, for characters such as arrows, stars and full-width punctuation.
var symbolFontIDs = []string{sansFontID, emojiFontID, japaneseFontID, chineseFontID}

func createFontLoaders() map[string]func() *font.Font {
	paths, err := fs.Glob(fontFiles, "fonts/*.ttf")
	if err != nil {
		panic(fmt.Errorf("list embedded fonts: %w", err))
	}
	loaders := make(map[string]func() *font.Font, len(paths))
	for _, fontPath := range paths {
		loaders[strings.TrimSuffix(path.Base(fontPath), ".ttf")] = sync.OnceValue(func() *font.Font {
			return mustParseFont(fontPath)
		})
	}
	return loaders
}

func mustParseFont(fontPath string) *font.Font {
	data, err := fontFiles.ReadFile(fontPath)
	if err != nil {
		panic(fmt.Errorf("read embedded font %s: %w", fontPath, err))
	}
	face, err := font.ParseTTF(bytes.NewReader(data))
	if err != nil {
		panic(fmt.Errorf("parse embedded font %s: %w", fontPath, err))
	}
	return face.Font
}
