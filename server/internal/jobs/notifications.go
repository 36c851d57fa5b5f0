package jobs

import (
	"context"
	"fmt"
	"slices"

	"klover/server/internal/push"
	"klover/server/internal/store"
)

// trigger is how the notification of a job kind is presented. The store selects its recipients.
type trigger struct {
	category  push.Category
	target    push.Target
	messageID string
}

var triggers = map[store.JobKind]trigger{
	store.JobEventsAdded:         {push.CategorySchedule, push.TargetSchedule, "eventsAdded"},
	store.JobTournamentAdded:     {push.CategorySchedule, push.TargetTournament, "tournamentAdded"},
	store.JobTournamentMoved:     {push.CategorySchedule, push.TargetTournament, "tournamentMoved"},
	store.JobTournamentCancelled: {push.CategorySchedule, push.TargetTournament, "tournamentCancelled"},
	store.JobTournamentReminder:  {push.CategorySchedule, push.TargetTournament, "tournamentReminder"},
	store.JobTournamentStarted:   {push.CategoryLive, push.TargetLive, "tournamentStarted"},
	store.JobResultsPublished:    {push.CategorySchedule, push.TargetResults, "resultsPublished"},
	store.JobCashNightAdded:      {push.CategorySchedule, push.TargetCashNight, "cashNightAdded"},
	store.JobCashNightMoved:      {push.CategorySchedule, push.TargetCashNight, "cashNightMoved"},
	store.JobCashNightCancelled:  {push.CategorySchedule, push.TargetCashNight, "cashNightCancelled"},
	store.JobCashNightReminder:   {push.CategorySchedule, push.TargetCashNight, "cashNightReminder"},
	store.JobNewsPostPublished:   {push.CategoryNews, push.TargetNews, "postPublished"},
	store.JobMessageSent:         {push.CategoryMessages, push.TargetThread, "clubMessage"},
	store.JobApplicationDecided:  {push.CategoryApplication, push.TargetApplication, "applicationApproved"},
}

// draft is a notification before it is addressed to a device and translated.
type draft struct {
	clubName string
	text     push.Text
	data     push.Data
}

// sendNotifications sends the job's notification in batches. It checks each batch's recipients just
// before sending it, and saves its progress, so that a retry repeats at most one batch.
func (r *Runner) sendNotifications(ctx context.Context, job store.Job) error {
	notification, err := r.findDraft(ctx, job)
	if err != nil || notification == nil {
		return err
	}
	deviceIDs, err := r.Store.ListAudienceDeviceIDs(ctx, job)
	if err != nil {
		return err
	}
	for batchIDs := range slices.Chunk(deviceIDs, push.MaxBatchSize) {
		devices, err := r.Store.ListNotificationDevices(ctx, job, string(notification.data.Category), batchIDs)
		if err != nil {
			return err
		}
		if len(devices) == 0 {
			continue
		}
		if err := r.sendBatch(ctx, *notification, devices); err != nil {
			return err
		}
		job.LastDeviceID = devices[len(devices)-1].ID
		if err := r.Store.SaveJobProgress(ctx, job); err != nil {
			return err
		}
	}
	return nil
}

// findDraft returns nil if the job's notification is obsolete.
func (r *Runner) findDraft(ctx context.Context, job store.Job) (*draft, error) {
	trigger, isKnown := triggers[job.Kind]
	if !isKnown {
		// During an upgrade, the job stays for an instance of the release that wrote it.
		return nil, fmt.Errorf("job kind %q has no trigger", job.Kind)
	}
	subject, err := r.Store.FindNotificationSubject(ctx, job)
	if err != nil || subject == nil {
		return nil, err
	}
	if subject.IsRejection {
		trigger.messageID = "applicationRejected"
	}
	club, err := r.Store.GetClub(ctx, job.ClubID)
	if err != nil {
		return nil, err
	}
	data := push.Data{Category: trigger.category, ClubID: job.ClubID.String(), Target: trigger.target}
	if job.TargetID != nil {
		data.TargetID = new(job.TargetID.String())
	}
	return &draft{clubName: club.Name, text: push.Text{MessageID: trigger.messageID, Title: subject.Title}, data: data}, nil
}

func (r *Runner) sendBatch(ctx context.Context, notification draft, devices []store.Device) error {
	batch := make([]push.Notification, len(devices))
	for index, device := range devices {
		body, err := notification.text.Translate(device.Locale)
		if err != nil {
			return err
		}
		batch[index] = push.Notification{
			DeviceID: device.ID,
			Token:    device.Token,
			Platform: push.Platform(device.Platform),
			Title:    notification.clubName,
			Body:     body,
			Data:     notification.data,
		}
	}
	unregisteredDeviceIDs, err := r.PushSender.Send(ctx, batch)
	if err != nil {
		return err
	}
	for _, id := range unregisteredDeviceIDs {
		if err := r.Store.DeleteDevice(ctx, id); err != nil {
			return err
		}
	}
	return nil
}
