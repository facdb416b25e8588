package httpapi

import (
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/labstack/echo/v4"

	"udaya/server/internal/install"
)

const (
	audioRoute = "/audio/:audioKey"
	// audioWriteTimeout lets a player read a long track no faster than it plays.
	audioWriteTimeout = time.Hour
)

func (s *Server) getTrackCatalog(c echo.Context) error {
	c.Response().Header().Set("ETag", s.Audio.CatalogETag)
	c.Response().Header().Set(echo.HeaderCacheControl, "no-cache")
	if strings.Contains(c.Request().Header.Get("If-None-Match"), s.Audio.CatalogETag) {
		return c.NoContent(http.StatusNotModified)
	}
	return c.JSONBlob(http.StatusOK, s.Audio.CatalogJSON)
}

// getAudio checks premium on every request, byte ranges included.
func (s *Server) getAudio(c echo.Context) error {
	track, err := s.Audio.FindTrack(c.Param("audioKey"))
	if err != nil {
		return err
	}
	if track.IsPremium {
		isPremium, err := s.Subscriptions.HasPremium(c.Request().Context(), c.Get(installIDKey).(install.ID))
		if err != nil {
			return err
		}
		if !isPremium {
			return errPremiumRequired
		}
	}

	file, err := s.Audio.OpenAudio(track)
	if err != nil {
		return fmt.Errorf("open audio: %w", err)
	}
	defer func() { _ = file.Close() }()
	fileInfo, err := file.Stat()
	if err != nil {
		return fmt.Errorf("read audio file info: %w", err)
	}
	if err := http.NewResponseController(c.Response()).SetWriteDeadline(time.Now().Add(audioWriteTimeout)); err != nil {
		return fmt.Errorf("set write deadline: %w", err)
	}
	c.Response().Header().Set(echo.HeaderContentType, "audio/mp4")
	c.Response().Header().Set(echo.HeaderCacheControl, "private, no-cache")
	http.ServeContent(c.Response(), c.Request(), track.AudioKey, fileInfo.ModTime(), file)
	return nil
}
