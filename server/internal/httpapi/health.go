package httpapi

import (
	"context"
	"fmt"
	"time"

	"udaya/server/api"
)

const pingTimeout = 2 * time.Second

var healthyResponse = api.HealthJSONResponse{Status: api.HealthStatusOk}

// GetLiveness reports that the process is running.
func (s *Server) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200JSONResponse{HealthJSONResponse: healthyResponse}, nil
}

// GetReadiness reports whether the database is reachable.
func (s *Server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, pingTimeout)
	defer cancel()
	if err := s.Database.Pool.PingContext(ctx); err != nil {
		return nil, fmt.Errorf("ping database: %w", err)
	}
	return api.GetReadiness200JSONResponse{HealthJSONResponse: healthyResponse}, nil
}
