package httpapi

import (
	"bufio"
	"net/http"

	"lampwright/server/internal/readmodel"
)

// encodedListResponse is a 200 response whose items are already JSON.
type encodedListResponse struct{ list *readmodel.EncodedList }

func (response encodedListResponse) VisitListAssetsResponse(writer http.ResponseWriter) error {
	return response.writeTo(writer)
}

func (response encodedListResponse) VisitSelectAssetsResponse(writer http.ResponseWriter) error {
	return response.writeTo(writer)
}

func (response encodedListResponse) writeTo(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/json")
	// The gzip middleware drops a first write below minCompressedBytes when a longer one follows.
	buffered := bufio.NewWriterSize(writer, minCompressedBytes)
	if _, err := response.list.WriteTo(buffered); err != nil {
		return err
	}
	return buffered.Flush()
}
