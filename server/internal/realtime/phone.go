package realtime

import (
	"sync"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/auth"
	"wattkeep/server/internal/socket"
)

// phoneConnection is one socket of a phone.
type phoneConnection struct {
	hub    *Hub
	socket *socket.Socket
	// replySubject receives the results of this connection's commands.
	replySubject string
	hooks        []PhoneHooks
	unsubscribes []func()

	mutex   sync.Mutex
	session auth.Session
	// ownedIDs authorizes subscriptions and commands without the database. A stale entry grants
	// nothing, because a station id never passes to another owner.
	ownedIDs map[string]bool
}

// ServePhone serves the phone socket conn until it ends.
func (h *Hub) ServePhone(conn *websocket.Conn) {
	phone := &phoneConnection{
		hub:          h,
		socket:       socket.New(conn, h.timeouts, h.clock),
		replySubject: getPhoneSubject(uuid.NewString()),
		ownedIDs:     map[string]bool{},
	}
	h.serveConnection(peerPhone, phone.socket, phone)
}

func (p *phoneConnection) serve() {
	defer p.release()
	if payload, ok := p.socket.Read(); ok {
		p.socket.StartHeartbeat()
		if err := p.authenticate(payload); err != nil {
			p.refuse(err)
		}
	}
	for payload, ok := p.socket.Read(); ok; payload, ok = p.socket.Read() {
		if err := p.handleMessage(payload); err != nil {
			p.socket.Send(p.hub.encodeError(err, nil))
		}
	}
}

func (p *phoneConnection) handleMessage(payload []byte) error {
	messageType, err := decodeType(payload)
	switch messageType {
	case string(api.SubscribeMessageTypeSubscribe):
		return dispatchMessage(p.hub.validator, payload, p.handleSubscribe)
	case string(api.UnsubscribeMessageTypeUnsubscribe):
		return dispatchMessage(p.hub.validator, payload, p.handleUnsubscribe)
	case string(api.CommandMessageTypeCommand):
		return dispatchMessage(p.hub.validator, payload, p.handleCommand)
	case string(api.AckMessageTypeAck):
		return dispatchMessage(p.hub.validator, payload, p.handleAck)
	case string(api.PingMessageTypePing):
		p.socket.Send(encodePong())
	}
	return err
}

func (p *phoneConnection) authenticate(payload []byte) error {
	if messageType, _ := decodeType(payload); messageType != string(api.AuthMessageTypeAuth) {
		return apierror.New(api.ErrorCodeUnauthenticated, "the first message must be auth")
	}
	return dispatchMessage(p.hub.validator, payload, p.handleAuth)
}

func (p *phoneConnection) handleAuth(message api.AuthMessage) error {
	session, err := p.hub.auth.ParseToken(message.Token)
	if err != nil {
		return err
	}
	// Watching starts before the session is checked, so that no revocation falls between the two.
	p.unsubscribes = append(p.unsubscribes, p.hub.auth.WatchRevocation(session, func() {
		p.socket.Close(socket.CloseUnauthenticated, "the session has ended")
	}))
	ctx, cancel := newQueryContext()
	defer cancel()
	if err := p.loadAccess(ctx, session); err != nil {
		return err
	}

	p.unsubscribes = append(p.unsubscribes,
		p.hub.stations.WatchStations(session.UserID, p.handleStationsChange),
		p.hub.broker.Subscribe(p.replySubject, func(result []byte) { p.socket.Send(result) }),
	)
	p.socket.Send(encodeMessage(api.ReadyMessage{Type: api.ReadyMessageTypeReady, ServerTime: p.hub.clock.Now().UTC()}))
	p.setSession(session)
	p.openHooks(session, message.DeviceToken)
	return nil
}

func (p *phoneConnection) openHooks(session auth.Session, deviceToken *string) {
	phone := Phone{
		UserID:  session.UserID,
		TrySend: func(message any) bool { return p.socket.TrySend(encodeMessage(message)) },
	}
	if deviceToken != nil {
		phone.DeviceToken = *deviceToken
	}
	for _, observe := range p.hub.phoneObservers {
		p.hooks = append(p.hooks, observe(phone))
	}
}

// refuse closes with 4401, which signs the phone out, only when its credentials are at fault.
func (p *phoneConnection) refuse(err error) {
	apiErr := p.hub.toAPIError(err)
	if apiErr.Code == api.ErrorCodeServiceUnavailable {
		p.socket.Close(socket.CloseTryAgainLater, string(apiErr.Code))
		return
	}
	p.socket.Close(socket.CloseUnauthenticated, string(apiErr.Code))
}

func (p *phoneConnection) handleAck(message api.AckMessage) error {
	for _, hooks := range p.hooks {
		if hooks.OnAck != nil {
			hooks.OnAck(message.NotificationID)
		}
	}
	return nil
}

func (p *phoneConnection) release() {
	callAll(p.unsubscribes)
	for _, stationID := range p.listOwnedIDs() {
		p.revokeAccess(stationID)
	}
	for _, hooks := range p.hooks {
		if hooks.OnClose != nil {
			hooks.OnClose()
		}
	}
}
