package httpapi

import (
	"errors"
	"fmt"
	"io"
	"os"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
)

// downloadTimeout replaces the server's write timeout, which covers a whole response and would cut
// off a station on a slow link.
const downloadTimeout = 30 * time.Minute

// fileResponse streams an immutable file, whole or one range of it, and closes it.
type fileResponse struct {
	file *os.File
}

func (r fileResponse) VisitDownloadFirmwareResponse(c *fiber.Ctx) error {
	section, err := selectRange(c, r.file)
	if err == nil {
		err = c.Context().SetWriteDeadline(time.Now().Add(downloadTimeout))
	}
	if err != nil {
		return errors.Join(err, r.file.Close())
	}
	c.Set(fiber.HeaderContentType, fiber.MIMEOctetStream)
	c.Set(fiber.HeaderAcceptRanges, "bytes")
	c.Set(fiber.HeaderCacheControl, "public, max-age=31536000, immutable")
	return c.SendStream(downloadBody{section, r.file}, int(section.Size()))
}

// selectRange returns the requested part of file and sets the status and Content-Range to match.
// It ignores a request for several ranges or another unit, as RFC 9110 allows.
func selectRange(c *fiber.Ctx, file *os.File) (*io.SectionReader, error) {
	info, err := file.Stat()
	if err != nil {
		return nil, err
	}
	header := c.Get(fiber.HeaderRange)
	if !strings.HasPrefix(header, "bytes=") || strings.Contains(header, ",") {
		return io.NewSectionReader(file, 0, info.Size()), nil
	}
	first, last, err := fasthttp.ParseByteRange([]byte(header), int(info.Size()))
	if err != nil {
		c.Set(fiber.HeaderContentRange, fmt.Sprintf("bytes */%d", info.Size()))
		return nil, apierror.New(api.ErrorCodeRangeNotSatisfiable, "the range must lie within the file's %d bytes", info.Size())
	}
	c.Status(fiber.StatusPartialContent).Response().Header.SetContentRange(first, last, int(info.Size()))
	return io.NewSectionReader(file, int64(first), int64(last-first+1)), nil
}

// downloadBody has fasthttp close the file once the response is written or abandoned.
type downloadBody struct {
	io.Reader
	io.Closer
}
