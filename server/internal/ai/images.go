package ai

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"mime/multipart"
	"net/http"
	"net/textproto"
	"strings"

	"thumbstamp/server/internal/catalog"
)

const maxImageReplySize = 32 << 20

type imageReply struct {
	Data []struct {
		Image []byte `json:"b64_json"`
		URL   string `json:"url"`
	} `json:"data"`
}

// GenerateImage calls /images/edits when request has motifs, and /images/generations otherwise.
func (c *HTTPClient) GenerateImage(ctx context.Context, request ImageRequest) ([]byte, error) {
	platform, ok := catalog.FindPlatform(request.PlatformID)
	if !ok {
		return nil, fmt.Errorf("%w: unknown platform %q", ErrUnavailable, request.PlatformID)
	}
	model := c.config.ImageModel
	if request.Studio {
		model = cmp.Or(c.config.StudioImageModel, model)
	}
	family := getImageModelFamily(model)
	if !family.acceptsMotifs {
		request.Motifs = nil
	}

	reply, err := c.postImageRequest(ctx, buildImageParameters(request, platform, model, family), request.Motifs)
	if err != nil {
		return nil, err
	}
	image, err := c.extractImage(ctx, reply)
	if err != nil {
		return nil, err
	}
	if contentType := http.DetectContentType(image); !strings.HasPrefix(contentType, "image/") {
		return nil, newInvalidReplyError("image has content type %q", contentType)
	}
	return image, nil
}

func buildImageParameters(request ImageRequest, platform catalog.Platform, model string, family imageModelFamily) map[string]string {
	size := family.sizeByPlatformID[platform.ID]
	parameters := map[string]string{
		"model":   model,
		"prompt":  buildImagePrompt(request, canvas{platform: platform, size: size}),
		"size":    fmt.Sprintf("%dx%d", size.X, size.Y),
		"quality": family.standardQuality,
	}
	if request.Studio {
		parameters["quality"] = family.studioQuality
	}
	if family.outputFormat != "" {
		parameters["output_format"] = family.outputFormat
	} else {
		parameters["response_format"] = family.responseFormat
	}
	return parameters
}

func (c *HTTPClient) postImageRequest(ctx context.Context, parameters map[string]string, motifs [][]byte) ([]byte, error) {
	if len(motifs) == 0 {
		return c.imageProvider.postJSON(ctx, "images/generations", parameters, maxImageReplySize)
	}
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if err := writeEditForm(form, parameters, motifs); err != nil {
		return nil, fmt.Errorf("%w: encode request for images/edits: %w", ErrUnavailable, err)
	}
	return c.imageProvider.postBytes(ctx, "images/edits", form.FormDataContentType(), body.Bytes(), maxImageReplySize)
}

func writeEditForm(form *multipart.Writer, parameters map[string]string, motifs [][]byte) error {
	for name, value := range parameters {
		if err := form.WriteField(name, value); err != nil {
			return err
		}
	}
	for index, motif := range motifs {
		// CreateFormFile would send application/octet-stream, which providers reject.
		part, err := form.CreatePart(textproto.MIMEHeader{
			"Content-Disposition": {multipart.FileContentDisposition("image[]", fmt.Sprintf("motif-%d.png", index+1))},
			"Content-Type":        {"image/png"},
		})
		if err != nil {
			return err
		}
		if _, err := part.Write(motif); err != nil {
			return err
		}
	}
	return form.Close()
}

func (c *HTTPClient) extractImage(ctx context.Context, encodedReply []byte) ([]byte, error) {
	var reply imageReply
	if err := json.Unmarshal(encodedReply, &reply); err != nil {
		return nil, newInvalidReplyError("decode image reply: %v", err)
	}
	switch {
	case len(reply.Data) > 0 && len(reply.Data[0].Image) > 0:
		return reply.Data[0].Image, nil
	case len(reply.Data) > 0 && reply.Data[0].URL != "":
		return c.downloadImage(ctx, reply.Data[0].URL)
	default:
		return nil, newInvalidReplyError("data holds neither b64_json nor url")
	}
}

func (c *HTTPClient) downloadImage(ctx context.Context, reference string) ([]byte, error) {
	imageURL, err := c.imageProvider.baseURL.Parse(reference)
	if err != nil || (imageURL.Scheme != "http" && imageURL.Scheme != "https") {
		return nil, newInvalidReplyError("url is not an http or https URL")
	}
	return c.imageProvider.sendWithRetries(ctx, providerRequest{method: http.MethodGet, url: imageURL, maxReplySize: maxImageReplySize})
}
