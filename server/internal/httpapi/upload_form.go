package httpapi

import (
	"errors"
	"fmt"
	"io/fs"
	"mime/multipart"

	"thumbstamp/server/internal/apperror"
)

// maxFormMemory is the size above which an uploaded file waits on disk for its turn to be decoded.
const maxFormMemory = 1 << 20

// uploadForm is a multipart body with one part named "file".
type uploadForm struct {
	File multipart.File
	form *multipart.Form
}

// useUploadForm reads the body, passes it to function, and removes its temporary files.
func useUploadForm(reader *multipart.Reader, function func(uploadForm) error) (err error) {
	form, err := reader.ReadForm(maxFormMemory)
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return apperror.Wrap(err, apperror.ServiceUnavailable, "the upload could not be written to the temporary directory")
	}
	if err != nil {
		return convertRequestError(err)
	}
	defer func() { err = errors.Join(err, form.RemoveAll()) }()

	headers := form.File["file"]
	if len(headers) != 1 {
		return apperror.NewInvalidField("file", "expected 1 file part, received %d", len(headers))
	}
	file, err := headers[0].Open()
	if err != nil {
		return fmt.Errorf("open uploaded file: %w", err)
	}
	defer func() { err = errors.Join(err, file.Close()) }()
	return function(uploadForm{File: file, form: form})
}

// GetValue returns a text field, or "" if it is absent.
func (u uploadForm) GetValue(name string) string {
	if values := u.form.Value[name]; len(values) > 0 {
		return values[0]
	}
	return ""
}
