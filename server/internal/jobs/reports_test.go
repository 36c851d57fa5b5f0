package jobs_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/internal/mail"
	"klover/server/internal/servertest"
)

func (c testClub) reportThread() memberapi.Report {
	return servertest.Decode[memberapi.Report](c.member.Post("/reports", object{
		"threadId": c.member.Membership.ThreadID, "reason": "harassment", "text": "De maser <b>hele</b> tiden",
	}))
}

func mailOneReport(t *testing.T, c testClub) mail.Message {
	t.Helper()
	c.runJobs()
	require.Len(t, c.Mails.List(), 1)
	return c.Mails.List()[0]
}

func TestReportIsMailedWithItsThreadAndText(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	report := c.reportThread()

	message := mailOneReport(t, c)

	assert.Equal(t, "Kløver report (harassment): Bjørvika Pokerklubb", message.Subject)
	assert.Contains(t, message.Body, "Report ID: "+report.ID.String())
	assert.Contains(t, message.Body, "Thread ID: "+report.ThreadID.String())
	assert.Contains(t, message.Body, "De maser <b>hele</b> tiden")
}

func TestReportOfADeletedAccountIsMailedWithoutItsText(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	c.reportThread()
	c.member.Delete("/me").RequireStatus(http.StatusNoContent)

	message := mailOneReport(t, c)

	assert.Contains(t, message.Body, "deleted their account")
	assert.NotContains(t, message.Body, "De maser")
}
