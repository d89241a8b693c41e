// Command wattkeep is the Wattkeep server and its operator tools.
package main

import (
	"errors"
	"flag"
	"fmt"
	"os"
)

func main() {
	if err := runCommand(os.Args[1:], os.Stdout); err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintln(os.Stderr, "wattkeep:", err)
		os.Exit(1)
	}
}
