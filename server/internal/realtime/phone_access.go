package realtime

import (
	"context"
	"maps"
	"slices"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/auth"
)

// authorize returns station.ErrNotFound unless the user owns stationID. It reads the database only
// for an id that the connection has not seen, such as that of a station claimed since.
func (p *phoneConnection) authorize(stationID string) error {
	if p.hasAccess(stationID) {
		return nil
	}
	ctx, cancel := newQueryContext()
	defer cancel()
	if _, err := p.hub.stations.Find(ctx, p.getSession().UserID, stationID); err != nil {
		return err
	}
	p.grantAccess(stationID)
	return nil
}

func (p *phoneConnection) handleStationsChange(removedID string) {
	if removedID != "" {
		p.revokeAccess(removedID)
	}
	p.socket.Send(encodeMessage(api.StationsChangedMessage{Type: api.StationsChangedMessageTypeStationsChanged}))
}

func (p *phoneConnection) resync() error {
	session := p.getSession()
	if session.ID == "" {
		return nil
	}
	ctx, cancel := newQueryContext()
	defer cancel()
	err := p.loadAccess(ctx, session)
	if apierror.HasCode(err, api.ErrorCodeUnauthenticated) {
		p.refuse(err)
		return nil
	}
	if err == nil {
		p.handleStationsChange("")
	}
	return err
}

// loadAccess checks that session is still valid and loads the stations that it may use.
func (p *phoneConnection) loadAccess(ctx context.Context, session auth.Session) error {
	if err := p.hub.auth.CheckSession(ctx, session); err != nil {
		return err
	}
	// Only ids from before the query may be revoked by it; a later one is newer than its result.
	previousIDs := p.listOwnedIDs()
	stationIDs, err := p.hub.stations.ListIDs(ctx, session.UserID)
	if err != nil {
		return err
	}
	for _, stationID := range previousIDs {
		if !slices.Contains(stationIDs, stationID) {
			p.revokeAccess(stationID)
		}
	}
	p.grantAccess(stationIDs...)
	return nil
}

func (p *phoneConnection) setSession(session auth.Session) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.session = session
}

func (p *phoneConnection) getSession() auth.Session {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.session
}

func (p *phoneConnection) hasAccess(stationID string) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.ownedIDs[stationID]
}

func (p *phoneConnection) listOwnedIDs() []string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.Collect(maps.Keys(p.ownedIDs))
}

func (p *phoneConnection) grantAccess(stationIDs ...string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, stationID := range stationIDs {
		p.ownedIDs[stationID] = true
	}
}

// revokeAccess also ends the subscription to stationID.
func (p *phoneConnection) revokeAccess(stationID string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	delete(p.ownedIDs, stationID)
	p.hub.feeds.unsubscribe(stationID, p.socket)
}
