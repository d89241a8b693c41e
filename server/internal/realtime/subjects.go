package realtime

// topic is the last token of a station's broker subject.
type topic string

// Topics that the station's connection publishes and the feeds subscribe to.
const (
	// topicTelemetry carries encoded telemetry messages, of which only the newest matters. An empty
	// payload means that the preceding frame must not wait for its batch.
	topicTelemetry topic = "telemetry"
	// topicEvents carries other encoded messages for every subscribed phone.
	topicEvents topic = "events"
	// topicConnected carries an empty message when the station has completed a handshake.
	topicConnected topic = "connected"
)

// Topics that the station's connection serves.
const (
	// topicDownlink carries encoded messages for the station, published or as requests.
	topicDownlink topic = "downlink"
	// topicCommand takes a commandRequest.
	topicCommand topic = "command"
	// topicState answers with a liveState.
	topicState topic = "state"
)

func getStationSubject(stationID string, name topic) string {
	return "station." + stationID + "." + string(name)
}

// getConnectionSubject names the subject on which each new connection of a unit publishes its id.
func getConnectionSubject(serial string) string {
	return "unit." + serial + ".connection"
}

// getPhoneSubject names the subject that carries encoded messages for one phone connection.
func getPhoneSubject(connectionID string) string {
	return "phone." + connectionID
}
