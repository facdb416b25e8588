package alert

import (
	"io"
	"net"
	"net/mail"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/config"
	"udaya/server/internal/database"
	"udaya/server/internal/testing/databasetest"
)

// relay is an SMTP server that keeps the messages it accepts.
type relay struct {
	settings    config.SMTP
	isRejecting atomic.Bool

	mutex    sync.Mutex
	messages []string
}

func (r *relay) NewSession(*smtp.Conn) (smtp.Session, error) { return r, nil }
func (r *relay) Mail(string, *smtp.MailOptions) error        { return nil }
func (r *relay) Rcpt(string, *smtp.RcptOptions) error        { return nil }
func (r *relay) Reset()                                      {}
func (r *relay) Logout() error                               { return nil }

func (r *relay) Data(reader io.Reader) error {
	if r.isRejecting.Load() {
		return smtp.ErrDataTooLarge
	}
	data, err := io.ReadAll(reader)
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, string(data))
	return err
}

func (r *relay) listMessages() []string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.messages
}

func startRelay(t *testing.T) (*relay, *database.Database) {
	t.Helper()
	t.Parallel()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	testRelay := &relay{settings: config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "udaya@example.com", To: []string{"operator@example.com"},
	}}
	server := smtp.NewServer(testRelay)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return testRelay, databasetest.Open(t)
}

// notifyFromNewReplica raises each cause on a notifier of its own, and waits for the mails.
func notifyFromNewReplica(t *testing.T, testRelay *relay, db *database.Database, causes ...Cause) {
	t.Helper()
	sender, err := NewSMTPSender(testRelay.settings)
	require.NoError(t, err)
	notifier := NewNotifier(db.ORM, sender)
	for _, cause := range causes {
		notifier.NotifyOperator(cause, "HTTP 500")
	}
	notifier.Wait()
}

func TestAlertIsMailedToTheOperator(t *testing.T) {
	testRelay, db := startRelay(t)

	notifyFromNewReplica(t, testRelay, db, ModelFailing)

	require.Len(t, testRelay.listMessages(), 1)
	message, err := mail.ReadMessage(strings.NewReader(testRelay.listMessages()[0]))
	require.NoError(t, err)
	assert.Equal(t, "<operator@example.com>", message.Header.Get("To"))
	assert.Equal(t, "[Udaya] The model is failing", message.Header.Get("Subject"))
	assert.Contains(t, testRelay.listMessages()[0], "HTTP 500")
}

func TestEachCauseIsMailedOnceOverAllReplicas(t *testing.T) {
	testRelay, db := startRelay(t)

	notifyFromNewReplica(t, testRelay, db, ModelFailing, ModelFailing, JobFailing)
	notifyFromNewReplica(t, testRelay, db, ModelFailing, BudgetReached, ReplyReported)

	assert.Len(t, testRelay.listMessages(), 4)
}

func TestCauseIsMailedAgainAfterAnHour(t *testing.T) {
	testRelay, db := startRelay(t)
	notifyFromNewReplica(t, testRelay, db, ModelFailing)
	require.NoError(t, db.ORM.Exec("UPDATE alerts SET sent_at = now() - interval '61 minutes'").Error)

	notifyFromNewReplica(t, testRelay, db, ModelFailing)

	assert.Len(t, testRelay.listMessages(), 2)
}

func TestRejectedMailDoesNotSuppressTheNextAlert(t *testing.T) {
	testRelay, db := startRelay(t)
	testRelay.isRejecting.Store(true)
	notifyFromNewReplica(t, testRelay, db, ModelFailing)
	testRelay.isRejecting.Store(false)

	notifyFromNewReplica(t, testRelay, db, ModelFailing)

	assert.Len(t, testRelay.listMessages(), 1)
}

func TestAlertIsMailedWithoutADatabase(t *testing.T) {
	testRelay, db := startRelay(t)
	require.NoError(t, db.Pool.Close())

	notifyFromNewReplica(t, testRelay, db, JobFailing, JobFailing)

	assert.Len(t, testRelay.listMessages(), 1)
}

func TestNothingIsSentToARelayWithoutTLSWhenTLSIsRequired(t *testing.T) {
	testRelay, db := startRelay(t)
	testRelay.settings.RequireTLS = true

	notifyFromNewReplica(t, testRelay, db, ModelFailing)

	assert.Empty(t, testRelay.listMessages())
}

func TestInvalidRecipientIsRejectedAtStartup(t *testing.T) {
	_, err := NewSMTPSender(config.SMTP{Host: "127.0.0.1", Port: 587, From: "udaya@example.com", To: []string{"operator"}})

	assert.ErrorContains(t, err, "SMTP_TO")
}
