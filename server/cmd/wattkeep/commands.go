package main

import (
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"
)

func runCommand(args []string, stdout io.Writer) error {
	commands := map[string]func(args []string, stdout io.Writer) error{
		"serve":   runServe,
		"migrate": runMigrate,
		"keygen":  runKeygen,
		"sign":    runSign,
	}
	if len(args) == 0 || commands[args[0]] == nil {
		return fmt.Errorf("usage: wattkeep %s", strings.Join(slices.Sorted(maps.Keys(commands)), " | "))
	}
	return commands[args[0]](args[1:], stdout)
}
