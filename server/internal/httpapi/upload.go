package httpapi

import (
	"context"
	"errors"
	"io/fs"
	"mime/multipart"
	"net/http"
	"net/url"

	"lampwright/server/internal/apperror"
)

// maxUploadMemoryBytes is the size above which an uploaded file is spooled to a temporary file.
const maxUploadMemoryBytes = 1 << 20

type uploadLimitContextKey struct{}

// upload is a received multipart body. The caller must Close it.
type upload struct {
	File      multipart.File
	FileName  string
	SizeBytes int64
	form      *multipart.Form
}

// receiveUpload reads a body whose part named "file" is limited by the operation's x-max-upload-bytes.
func receiveUpload(ctx context.Context, body *multipart.Reader) (*upload, error) {
	limitBytes := ctx.Value(uploadLimitContextKey{}).(int64)
	form, err := body.ReadForm(maxUploadMemoryBytes)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, apperror.TooLarge("file", limitBytes)
	}
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return nil, err
	}
	if err != nil {
		return nil, apperror.InvalidField("body", "is not valid multipart data: %v", err)
	}
	received, err := openUpload(form, limitBytes)
	if err != nil {
		return nil, errors.Join(err, form.RemoveAll())
	}
	return received, nil
}

func openUpload(form *multipart.Form, limitBytes int64) (*upload, error) {
	if len(form.File["file"]) != 1 {
		return nil, apperror.InvalidField("file", "must be exactly one file part")
	}
	header := form.File["file"][0]
	if header.Size > limitBytes {
		return nil, apperror.TooLarge("file", limitBytes)
	}
	file, err := header.Open()
	return &upload{File: file, FileName: header.Filename, SizeBytes: header.Size, form: form}, err
}

// GetField returns the form field called name, or "" when it is absent.
func (received *upload) GetField(name string) string {
	return url.Values(received.form.Value).Get(name)
}

// Close deletes the temporary file.
func (received *upload) Close() error {
	return errors.Join(received.File.Close(), received.form.RemoveAll())
}
