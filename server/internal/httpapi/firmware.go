package httpapi

import (
	"context"
	"errors"
	"net/url"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/firmware"
	"wattkeep/server/internal/httpapi/adminapi"
)

func (h *handlers) GetLatestFirmware(ctx context.Context, request GetLatestFirmwareRequestObject) (GetLatestFirmwareResponseObject, error) {
	release, err := h.FirmwareReleases.GetLatest(ctx, request.Params.Model)
	return GetLatestFirmware200JSONResponse(release), err
}

func (h *handlers) DownloadFirmware(_ context.Context, request DownloadFirmwareRequestObject) (DownloadFirmwareResponseObject, error) {
	file, err := h.FirmwareReleases.OpenFile(request.Sha256)
	return fileResponse{file}, err
}

func (h *handlers) GetFirmwareJob(ctx context.Context, request GetFirmwareJobRequestObject) (GetFirmwareJobResponseObject, error) {
	target, err := h.findStation(ctx, request.StationID)
	if err != nil {
		return nil, err
	}
	job, err := h.FirmwareJobs.GetLatest(ctx, target.ID)
	return GetFirmwareJob200JSONResponse(job), err
}

func (h *handlers) StartFirmwareJob(ctx context.Context, request StartFirmwareJobRequestObject) (StartFirmwareJobResponseObject, error) {
	target, err := h.findStation(ctx, request.StationID)
	if err != nil {
		return nil, err
	}
	job, err := h.FirmwareJobs.Start(ctx, target, request.Body.Version)
	return StartFirmwareJob201JSONResponse(job), err
}

func (h *handlers) PublishFirmware(ctx context.Context, request adminapi.PublishFirmwareRequestObject) (_ adminapi.PublishFirmwareResponseObject, err error) {
	form, err := request.Body.ReadForm(firmware.MaxFileBytes)
	if err != nil {
		return nil, apierror.New(api.ErrorCodeRequestInvalid, "the body must be multipart/form-data")
	}
	defer func() { err = errors.Join(err, form.RemoveAll()) }()
	if len(form.File["file"]) != 1 {
		return nil, apierror.Invalid("file", "must be exactly one file")
	}
	file, err := form.File["file"][0].Open()
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, file.Close()) }()
	fields := url.Values(form.Value)
	release, err := h.FirmwareReleases.Publish(ctx, firmware.Upload{
		Model:         fields.Get("model"),
		Version:       fields.Get("version"),
		NotesURL:      fields.Get("notesUrl"),
		MinAppVersion: fields.Get("minAppVersion"),
		Signature:     fields.Get("signature"),
		File:          file,
	})
	return adminapi.PublishFirmware201JSONResponse(release), err
}
