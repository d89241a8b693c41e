package httpapi

import (
	"context"
	"sync"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/httpapi/adminapi"
	"wattkeep/server/internal/station"
)

func (h *handlers) ListStations(ctx context.Context, _ ListStationsRequestObject) (ListStationsResponseObject, error) {
	stations, err := h.Stations.List(ctx, getSession(ctx).UserID)
	if err != nil {
		return nil, err
	}
	// Each status may be a round trip to another instance.
	presented := make([]api.Station, len(stations))
	var requests sync.WaitGroup
	for index, owned := range stations {
		requests.Go(func() { presented[index] = h.presentStation(ctx, owned) })
	}
	requests.Wait()
	return ListStations200JSONResponse{Stations: presented}, nil
}

func (h *handlers) ClaimStation(ctx context.Context, request ClaimStationRequestObject) (ClaimStationResponseObject, error) {
	claimed, isCreated, err := h.Stations.Claim(ctx, getSession(ctx).UserID, *request.Body)
	if err != nil {
		return nil, err
	}
	if isCreated {
		return ClaimStation201JSONResponse(h.presentStation(ctx, claimed)), nil
	}
	return ClaimStation200JSONResponse(h.presentStation(ctx, claimed)), nil
}

func (h *handlers) UpdateStation(ctx context.Context, request UpdateStationRequestObject) (UpdateStationResponseObject, error) {
	owned, err := h.findStation(ctx, request.StationID)
	if err != nil {
		return nil, err
	}
	updated, err := h.Stations.Update(ctx, owned, *request.Body)
	if err != nil {
		return nil, err
	}
	return UpdateStation200JSONResponse(h.presentStation(ctx, updated)), nil
}

func (h *handlers) RemoveStation(ctx context.Context, request RemoveStationRequestObject) (RemoveStationResponseObject, error) {
	owned, err := h.findStation(ctx, request.StationID)
	if err != nil {
		return nil, err
	}
	return RemoveStation204Response{}, h.Stations.Remove(ctx, owned)
}

func (h *handlers) ProvisionStation(
	ctx context.Context, request adminapi.ProvisionStationRequestObject,
) (adminapi.ProvisionStationResponseObject, error) {
	credentials, err := h.Stations.Provision(ctx, *request.Body)
	return adminapi.ProvisionStation201JSONResponse(credentials), err
}

// findStation is the ownership check of every route under /stations/:stationId.
func (h *handlers) findStation(ctx context.Context, stationID string) (station.Station, error) {
	return h.Stations.Find(ctx, getSession(ctx).UserID, stationID)
}

func (h *handlers) presentStation(ctx context.Context, owned station.Station) api.Station {
	model, status := owned.GetModel(), h.Hub.GetStatus(ctx, owned)
	presented := api.Station{
		ID:                        owned.ID,
		OwnerID:                   owned.OwnerID,
		Serial:                    owned.Serial,
		Name:                      owned.Name,
		TimeZone:                  owned.TimeZone,
		Model:                     owned.Model,
		ModelName:                 model.Name,
		CapacityWh:                model.CapacityWh,
		RatedOutputW:              model.RatedOutputW,
		FirmwareVersion:           owned.FirmwareVersion,
		HistorySupported:          owned.SupportsHistory(),
		HistoryMinFirmwareVersion: model.HistoryMinFirmwareVersion,
		Connection:                api.ConnectionKindOffline,
		Network:                   status.Network,
		LastTelemetry:             status.Telemetry,
	}
	if status.IsOnline {
		presented.Connection = api.ConnectionKindRemote
	}
	if status.Telemetry != nil {
		presented.LastSeenAt = &status.Telemetry.TS
		presented.LastSeenAgeMs = new(status.Age.Milliseconds())
	}
	return presented
}
