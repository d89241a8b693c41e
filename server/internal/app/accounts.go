package app

import (
	"wattkeep/server/internal/auth"
	"wattkeep/server/internal/mail"
)

func (a *App) wireAccounts() error {
	mailQueue := mail.NewQueue(a.mailer, a.logger)
	a.addWorker(mailQueue.Run)
	a.services.Auth = auth.NewService(auth.Options{
		DB:         a.db,
		Broker:     a.broker,
		Mail:       mailQueue,
		Clock:      a.clock,
		JWTSecret:  []byte(a.config.JWTSecret),
		BcryptCost: a.options.BcryptCost,
	})
	return a.scheduler.Add("auth-cleanup", "17 * * * *", a.services.Auth.DeleteExpired)
}
