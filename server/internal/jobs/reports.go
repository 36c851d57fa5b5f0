package jobs

import (
	"context"
	"fmt"
	"strings"
	"time"

	"klover/server/api/platformapi"
	"klover/server/internal/mail"
	"klover/server/internal/store"
)

func (r *Runner) mailReport(ctx context.Context, job store.Job) error {
	report, err := r.Store.GetReport(ctx, *job.TargetID)
	if err != nil {
		return err
	}
	club, err := r.Store.GetClub(ctx, report.ClubID)
	if err != nil {
		return err
	}
	return r.Mailer.Send(ctx, composeReportMail(report, club.Name))
}

// composeReportMail puts the member's text last, so that it cannot pass for one of the fields.
func composeReportMail(report platformapi.Report, clubName string) mail.Message {
	var body strings.Builder
	fmt.Fprintf(&body, "A member has reported a conversation with %s.\n\n", clubName)
	fmt.Fprintf(&body, "Reason: %s\n", report.Reason)
	fmt.Fprintf(&body, "Reported at: %s\n", report.CreatedAt.Format(time.RFC3339))
	fmt.Fprintf(&body, "Report ID: %s\n", report.ID)
	fmt.Fprintf(&body, "Club ID: %s\n", report.ClubID)
	if report.ThreadID == nil {
		body.WriteString("The member has since deleted their account, and the conversation with it.\n")
	} else {
		fmt.Fprintf(&body, "Thread ID: %s\n", report.ThreadID)
	}
	if report.Text != nil {
		fmt.Fprintf(&body, "\nThe member wrote:\n\n%s\n", *report.Text)
	}
	return mail.Message{Subject: fmt.Sprintf("Kløver report (%s): %s", report.Reason, clubName), Body: body.String()}
}
