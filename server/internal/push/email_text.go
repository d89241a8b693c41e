package push

import (
	"fmt"
	"strings"
	"time"
	"unicode"
)

const emailFooter = "Open Wattkeep to see the station now.\n\n" +
	"Wattkeep emails you when an alert may not have reached your phone. " +
	"You can turn these emails off in the app, under Notifications."

// composeEmail returns the subject and the plain-text body for a notification.
// The time is part of the body because a retried email can arrive late.
func composeEmail(due dueEmail) (subject, body string, err error) {
	location, err := time.LoadLocation(due.TimeZone)
	if err != nil {
		return "", "", fmt.Errorf("load time zone of station %s: %w", due.StationID, err)
	}
	localTime := due.CreatedAt.In(location).Format("Mon 2 Jan 2006, 15:04 MST")
	subject = replaceControlCharacters(due.StationName + ": " + due.Title)
	// An ASCII subject is sent as it is, and a mail client would decode "=?" as the start of an RFC 2047 encoded word.
	subject = strings.ReplaceAll(subject, "=?", "= ?")
	body = fmt.Sprintf("%s\n%s\n\n%s\n", replaceControlCharacters(due.Body), localTime, emailFooter)
	return subject, body, nil
}

// replaceControlCharacters keeps a station name from starting a line of its own.
func replaceControlCharacters(text string) string {
	return strings.Join(strings.FieldsFunc(text, func(character rune) bool {
		return unicode.IsControl(character) || unicode.In(character, unicode.Zl, unicode.Zp)
	}), " ")
}
