package httpapi

import (
	"context"
	"time"

	"udaya/server/api"
	"udaya/server/internal/content"
	"udaya/server/internal/kundli"
)

const (
	firstBirthYear = 1901
	// maxUTCOffset makes a date valid as soon as it has begun in any time zone.
	maxUTCOffset = 14 * time.Hour
)

// CreateKundliInsights writes the insights for a chart.
func (s *Server) CreateKundliInsights(ctx context.Context, request api.CreateKundliInsightsRequestObject) (api.CreateKundliInsightsResponseObject, error) {
	body := request.Body
	if err := validateBirth(body); err != nil {
		return nil, err
	}
	account, err := s.getChatAccount(ctx, &body.TimeZone)
	if err != nil {
		return nil, err
	}
	result, err := s.Kundli.CreateInsights(ctx, kundli.Request{
		InstallID: account.InstallID,
		IsPremium: account.IsPremium,
		Language:  content.Language(body.Language),
		Chart:     convertChart(body.Chart),
	})
	if err != nil {
		return nil, err
	}
	return api.CreateKundliInsights200JSONResponse{
		BirthDetailsID: body.BirthDetailsID,
		Ascendant:      result.Ascendant,
		MoonSign:       result.MoonSign,
		Nakshatra:      result.Nakshatra,
		Houses:         result.HouseSigns,
		Insights:       result.Insights,
		ComputedAt:     time.Now().UTC(),
	}, nil
}

func validateBirth(body *api.KundliRequest) error {
	if body.BirthDate.Year() < firstBirthYear || body.BirthDate.After(time.Now().Add(maxUTCOffset)) {
		return newInvalidRequestError("birthDate must be from %d-01-01 to today", firstBirthYear)
	}
	if (body.BirthTime == nil) != (body.Chart.AscendantIndex == nil) {
		return newInvalidRequestError("chart.ascendantIndex must be null exactly when birthTime is null")
	}
	return nil
}

func convertChart(apiChart api.KundliChart) kundli.Chart {
	chart := kundli.Chart{
		AscendantIndex:        apiChart.AscendantIndex,
		MoonSignIndex:         apiChart.MoonSignIndex,
		NakshatraIndex:        apiChart.NakshatraIndex,
		OtherMoonSignIndexes:  apiChart.OtherMoonSignIndexes,
		OtherNakshatraIndexes: apiChart.OtherNakshatraIndexes,
	}
	for _, graha := range apiChart.Grahas {
		chart.Grahas = append(chart.Grahas, kundli.Graha{ID: string(graha.ID), Longitude: graha.Longitude})
	}
	return chart
}
