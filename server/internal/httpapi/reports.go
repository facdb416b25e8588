package httpapi

import (
	"context"
	"log/slog"
	"strconv"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"udaya/server/api"
	"udaya/server/internal/database"
	"udaya/server/internal/report"
)

var appErrorCount = promauto.NewCounterVec(prometheus.CounterOpts{
	Name: "udaya_app_errors_total",
	Help: "Uncaught errors that the app reported.",
}, []string{"is_fatal"})

// CreateReport stores a user's report of a reply.
func (s *Server) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	body := request.Body
	return api.CreateReport204Response{}, s.Reports.CreateReport(ctx, report.Report{
		InstallID: getInstallID(ctx),
		MessageID: body.MessageID,
		Reason:    string(body.Reason),
		ReplyText: database.RemoveNULCharacters(body.ReplyText),
		Comment:   database.RemoveNULCharacters(getOptionalText(body.Comment)),
	})
}

// CreateDiagnosticReport writes an error of the app to the log, with nothing that identifies the caller.
func (s *Server) CreateDiagnosticReport(_ context.Context, request api.CreateDiagnosticReportRequestObject) (api.CreateDiagnosticReportResponseObject, error) {
	body := request.Body
	appErrorCount.WithLabelValues(strconv.FormatBool(body.IsFatal)).Inc()
	slog.Warn("app error",
		"name", body.Name, "stack", getOptionalText(body.Stack), "isFatal", body.IsFatal,
		"appVersion", body.AppVersion, "platform", body.Platform, "osVersion", getOptionalText(body.OsVersion))
	return api.CreateDiagnosticReport204Response{}, nil
}

func getOptionalText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}
