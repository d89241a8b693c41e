package harness

import (
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"github.com/stretchr/testify/require"
)

// GetMetric returns the value of series, written as /metrics writes it, or 0 when it is absent.
func (c *Client) GetMetric(series string) float64 {
	c.t.Helper()
	response := c.CallAdmin(http.MethodGet, "/metrics", nil)
	response.RequireStatus(http.StatusOK)
	for line := range strings.Lines(string(response.Body)) {
		if text, isSeries := strings.CutPrefix(line, series+" "); isSeries {
			value, err := strconv.ParseFloat(strings.TrimSpace(text), 64)
			require.NoError(c.t, err)
			return value
		}
	}
	return 0
}

// WaitForMetric waits until series has the value expected.
func (c *Client) WaitForMetric(series string, expected float64) {
	c.t.Helper()
	WaitUntil(c.t, fmt.Sprintf("%s is %v", series, expected), func() bool { return c.GetMetric(series) == expected })
}
