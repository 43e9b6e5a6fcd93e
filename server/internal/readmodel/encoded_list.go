package readmodel

import (
	"bytes"
	"encoding/json"
	"io"
	"net"
	"slices"
)

const chunkBytes = 60_000

// EncodedList is the JSON object {"items": [...]}, encoded one item at a time.
// It keeps chunks, because growing one buffer to several megabytes takes a third as long as encoding them.
type EncodedList struct {
	ItemCount int

	fullChunks net.Buffers
	lastChunk  bytes.Buffer
}

// AppendItem encodes item, which the caller can then reuse.
func (list *EncodedList) AppendItem(item any) error {
	if list.lastChunk.Len() >= chunkBytes {
		list.fullChunks = append(list.fullChunks, bytes.Clone(list.lastChunk.Bytes()))
		list.lastChunk.Reset()
	}
	if list.ItemCount > 0 {
		list.lastChunk.WriteByte(',')
	}
	list.ItemCount++
	return json.NewEncoder(&list.lastChunk).Encode(item)
}

// WriteTo writes the whole object.
func (list *EncodedList) WriteTo(writer io.Writer) (int64, error) {
	chunks := slices.Concat(net.Buffers{[]byte(`{"items":[`)}, list.fullChunks, net.Buffers{list.lastChunk.Bytes(), []byte("]}")})
	return chunks.WriteTo(writer)
}
