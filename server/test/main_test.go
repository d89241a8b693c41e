// Package blackbox tests the server from outside, through its HTTP routes and sockets.
package blackbox

import (
	"flag"
	"testing"

	"go.uber.org/goleak"
)

// defaultParallelism keeps the pools of parallel tests below MySQL's default limit of 151
// connections, whatever the number of cores. The -parallel flag overrides it.
const defaultParallelism = "6"

func TestMain(m *testing.M) {
	if err := flag.Set("test.parallel", defaultParallelism); err != nil {
		panic(err)
	}
	// Fiber and fasthttp start these timer goroutines for each process or server, never for a connection.
	goleak.VerifyTestMain(m,
		goleak.IgnoreAnyFunction("github.com/valyala/fasthttp.(*workerPool).Start.func2"),
		goleak.IgnoreAnyFunction("github.com/valyala/fasthttp.updateServerDate.func1"),
		goleak.IgnoreAnyFunction("github.com/gofiber/fiber/v2/utils.StartTimeStampUpdater.func1.1"),
		// Inlining gives the same function this name under -race.
		goleak.IgnoreAnyFunction("github.com/gofiber/fiber/v2/internal/memory.New.StartTimeStampUpdater.func1.1"),
		goleak.IgnoreAnyFunction("github.com/gofiber/fiber/v2/internal/memory.(*Storage).gc"),
	)
}
