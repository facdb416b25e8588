package audio

import (
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"

	"github.com/spf13/afero"

	"udaya/server/internal/content"
)

const catalogPath = "tracks/catalog.json"

// ErrTrackNotFound means that the catalog lists no track with the audio key.
var ErrTrackNotFound = errors.New("no track has this audioKey")

// Track holds the catalog fields that the server acts on.
type Track struct {
	AudioKey  string `json:"audioKey"`
	IsPremium bool   `json:"premium"`
}

// Library is the catalog as read at startup, with its audio files.
type Library struct {
	// CatalogJSON is the body of GET /tracks.
	CatalogJSON []byte
	// CatalogETag is equal on replicas that have the same catalog.
	CatalogETag string

	tracksByKey map[string]Track
	files       afero.Fs
}

// LoadLibrary reads the catalog from contentFiles, and checks that audioFiles has a file for every track.
func LoadLibrary(contentFiles fs.FS, audioFiles afero.Fs) (*Library, error) {
	source, err := content.ReadJSON[json.RawMessage](contentFiles, catalogPath)
	if err != nil {
		return nil, err
	}
	var catalog struct {
		Tracks []Track `json:"tracks"`
	}
	if err := json.Unmarshal(source, &catalog); err != nil {
		return nil, fmt.Errorf("decode %s: %w", catalogPath, err)
	}

	library := &Library{tracksByKey: map[string]Track{}, files: audioFiles}
	for _, track := range catalog.Tracks {
		if _, err := audioFiles.Stat(track.AudioKey); err != nil {
			return nil, fmt.Errorf("find audio of %s in AUDIO_DIRECTORY: %w", catalogPath, err)
		}
		library.tracksByKey[track.AudioKey] = track
	}
	// Marshalling a RawMessage removes its indentation.
	if library.CatalogJSON, err = json.Marshal(source); err != nil {
		return nil, fmt.Errorf("encode %s: %w", catalogPath, err)
	}
	// The tag is weak because the body may be sent compressed.
	library.CatalogETag = fmt.Sprintf(`W/"%.16x"`, sha256.Sum256(library.CatalogJSON))
	return library, nil
}

// FindTrack returns the track with audioKey, or ErrTrackNotFound. Since only a Track can be opened,
// a request cannot name any other file.
func (l *Library) FindTrack(audioKey string) (Track, error) {
	track, isListed := l.tracksByKey[audioKey]
	if !isListed {
		return Track{}, ErrTrackNotFound
	}
	return track, nil
}

// OpenAudio opens the audio file of track.
func (l *Library) OpenAudio(track Track) (afero.File, error) {
	return l.files.Open(track.AudioKey)
}
