// Command styletiles renders the tiles of the app's style picker with the server's renderer.
//
//	go -C server run ./cmd/styletiles -backgrounds test/fake/backgrounds -output ../assets/styles
package main

import (
	"bytes"
	"context"
	"errors"
	"flag"
	"fmt"
	"image"
	"image/jpeg"
	"log"
	"os"
	"path/filepath"

	"thumbstamp/server/internal/catalog"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/internal/render/raster"
)

const tileQuality = 86

var tileSize = image.Pt(640, 360)

var headlineByStyleID = map[string]string{
	"modern":      "Desk setup\nunder $300",
	"gaming":      "Final boss\nno hits",
	"cinematic":   "Alone in\nthe Alps",
	"vlog":        "My first\nvlog",
	"reaction":    "No way\nthis works",
	"educational": "Investing\nin 5 steps",
	"retro":       "Shot on\nfilm",
	"tech":        "This chip\nchanges it",
	"food":        "10-minute\npizza",
	"travel":      "48 hours\nin Bali",
	"fitness":     "30 days\nstronger",
	"podcast":     "Why I quit\nmy job",
}

func main() {
	backgroundDirectory := flag.String("backgrounds", "", "directory that holds <style ID>-landscape.jpg")
	outputDirectory := flag.String("output", "", "directory that receives <style ID>.jpg")
	flag.Parse()

	if err := writeTiles(context.Background(), *backgroundDirectory, *outputDirectory); err != nil {
		log.Fatal(err)
	}
}

func writeTiles(ctx context.Context, backgroundDirectory, outputDirectory string) error {
	if backgroundDirectory == "" || outputDirectory == "" {
		return errors.New("flags -backgrounds and -output are required")
	}
	if err := os.MkdirAll(outputDirectory, 0o755); err != nil {
		return err
	}
	renderer := render.New(1)
	for _, style := range catalog.Styles {
		tile, err := renderTile(ctx, renderer, style.ID, backgroundDirectory)
		if err != nil {
			return fmt.Errorf("render tile for style %q: %w", style.ID, err)
		}
		if err := os.WriteFile(filepath.Join(outputDirectory, style.ID+".jpg"), tile, 0o644); err != nil {
			return err
		}
	}
	return nil
}

func renderTile(ctx context.Context, renderer *render.Renderer, styleID, backgroundDirectory string) ([]byte, error) {
	background, err := os.ReadFile(filepath.Join(backgroundDirectory, styleID+"-landscape.jpg"))
	if err != nil {
		return nil, err
	}
	result, err := renderer.RenderThumbnail(ctx, render.Request{
		Background: background, PlatformID: "youtube", StyleID: styleID, Headline: headlineByStyleID[styleID],
	})
	if err != nil {
		return nil, err
	}
	thumbnail, err := jpeg.Decode(bytes.NewReader(result.Image))
	if err != nil {
		return nil, err
	}
	return raster.Flatten(thumbnail).Fill(tileSize).EncodeJPEG(tileQuality)
}
