package httpapi

import (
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
	_, err := response.list.WriteTo(writer)
	return err
}
