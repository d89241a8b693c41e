package httpapi

import (
	"context"

	"wattkeep/server/internal/alert"
	"wattkeep/server/internal/api"
	"wattkeep/server/internal/push"
)

func (h *handlers) ListAlertRules(ctx context.Context, request ListAlertRulesRequestObject) (ListAlertRulesResponseObject, error) {
	owned, err := h.findStation(ctx, request.StationID)
	if err != nil {
		return nil, err
	}
	rules, err := h.Alerts.ListRules(ctx, owned)
	if err != nil {
		return nil, err
	}
	return ListAlertRules200JSONResponse(toAlertRuleList(rules)), nil
}

func (h *handlers) UpdateAlertRules(ctx context.Context, request UpdateAlertRulesRequestObject) (UpdateAlertRulesResponseObject, error) {
	owned, err := h.findStation(ctx, request.StationID)
	if err != nil {
		return nil, err
	}
	rules, err := h.Alerts.UpdateRules(ctx, owned, request.Body.Rules)
	if err != nil {
		return nil, err
	}
	return UpdateAlertRules200JSONResponse(toAlertRuleList(rules)), nil
}

func (h *handlers) RegisterDevice(ctx context.Context, request RegisterDeviceRequestObject) (RegisterDeviceResponseObject, error) {
	session := getSession(ctx)
	device := push.Device{Token: request.Body.Token, Platform: request.Body.Platform, UserID: session.UserID, SessionID: session.ID}
	if err := h.PushGateway.Register(ctx, device); err != nil {
		return nil, err
	}
	return RegisterDevice204Response{}, nil
}

func (h *handlers) ListNotifications(ctx context.Context, request ListNotificationsRequestObject) (ListNotificationsResponseObject, error) {
	var cursor string
	if request.Params.Cursor != nil {
		cursor = *request.Params.Cursor
	}
	notifications, nextCursor, err := h.Notifications.ListNotifications(ctx, getSession(ctx).UserID, cursor)
	if err != nil {
		return nil, err
	}
	page := ListNotifications200JSONResponse{Notifications: make([]api.Notification, len(notifications)), NextCursor: nextCursor}
	for index, notification := range notifications {
		page.Notifications[index] = notification.ToAPI()
	}
	return page, nil
}

func toAlertRuleList(rules []alert.Rule) api.AlertRuleList {
	list := api.AlertRuleList{Rules: make([]api.AlertRule, len(rules))}
	for index, rule := range rules {
		list.Rules[index] = api.AlertRule{
			ID: rule.ID, StationID: rule.StationID, Type: rule.Type, Enabled: rule.Enabled, LastFiredAt: rule.LastFiredAt,
		}
		if rule.Threshold != nil {
			list.Rules[index].Threshold = new(float64(*rule.Threshold))
		}
	}
	return list
}
