package app

import (
	"context"
	"errors"
	"math"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"wattkeep/server/internal/alert"
	"wattkeep/server/internal/api"
	"wattkeep/server/internal/push"
	"wattkeep/server/internal/realtime"
	"wattkeep/server/internal/station"
)

const metricQueryTimeout = 2 * time.Second

// wirePush sets a.outbox, which the alert and firmware features need.
func (a *App) wirePush() error {
	gateway := a.options.PushGateway
	if gateway == nil {
		gateway = push.NewSocketGateway(a.db, a.broker, a.clock)
	}
	history := push.NewHistory(a.db, a.clock)
	a.outbox = push.NewOutbox(a.db, gateway, a.clock)
	a.services.PushGateway, a.services.Notifications = gateway, history

	dispatcher := push.NewDispatcher(a.db, a.broker, a.clock, a.logger)
	a.addWorker(dispatcher.Run)
	a.hub.ObservePhones(func(phone realtime.Phone) realtime.PhoneHooks { return attachPhone(dispatcher, phone) })

	return errors.Join(
		a.scheduler.Add("notification-email", "@every 5s", push.NewEmailFallback(a.db, a.mailer, a.clock, a.logger).SendDueEmails),
		a.scheduler.Add("notification-prune", "20 * * * *", history.PruneNotifications),
		a.metrics.Register(newUndeliveredGauge(history)),
	)
}

func attachPhone(dispatcher *push.Dispatcher, phone realtime.Phone) realtime.PhoneHooks {
	if phone.DeviceToken == "" {
		return realtime.PhoneHooks{}
	}
	return realtime.PhoneHooks{
		OnAck: func(notificationID string) { dispatcher.Acknowledge(phone.UserID, phone.DeviceToken, notificationID) },
		OnClose: dispatcher.Attach(phone.UserID, phone.DeviceToken, func(notification push.Notification) bool {
			return phone.TrySend(api.NotificationMessage{
				Type: api.NotificationMessageTypeNotification, Notification: notification.ToAPI(),
			})
		}),
	}
}

func newUndeliveredGauge(history *push.History) prometheus.GaugeFunc {
	return prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "wattkeep_undelivered_notifications",
		Help: "Notifications of the last 24 hours that no device has acknowledged, on all instances. NaN without MySQL.",
	}, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), metricQueryTimeout)
		defer cancel()
		count, err := history.CountUndelivered(ctx)
		if err != nil {
			return math.NaN()
		}
		return float64(count)
	})
}

func (a *App) wireAlerts() error {
	engine := alert.NewEngine(a.db, a.outbox, a.broker, a.clock, a.logger)
	a.services.Alerts = engine
	a.addWorker(engine.Run)
	a.hub.ObserveStations(func(ctx context.Context, connected station.Station) (realtime.StationHooks, error) {
		monitor, err := engine.OpenMonitor(ctx, connected)
		if err != nil {
			return realtime.StationHooks{}, err
		}
		return realtime.StationHooks{OnTelemetry: monitor.EvaluateFrame, OnClose: monitor.Close}, nil
	})
	return a.scheduler.Add("alert-offline", "@every 15s", engine.CheckOfflineStations)
}
