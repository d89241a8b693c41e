package main

import (
	"crypto/ed25519"
	"encoding/base64"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"

	"wattkeep/server/internal/firmware"
)

// runKeygen writes a new signing key to a file that must not exist, and prints its public key.
func runKeygen(args []string, stdout io.Writer) error {
	flags := flag.NewFlagSet("wattkeep keygen", flag.ContinueOnError)
	keyPath := flags.String("out", "", "`path` of the private key to create")
	if err := flags.Parse(args); err != nil {
		return err
	}
	if *keyPath == "" || flags.NArg() != 0 {
		return errors.New("usage: wattkeep keygen --out KEY_FILE")
	}
	publicKey, privateKey, err := ed25519.GenerateKey(nil)
	if err != nil {
		return fmt.Errorf("generate key: %w", err)
	}
	if err := firmware.WritePrivateKey(*keyPath, privateKey); err != nil {
		return fmt.Errorf("write private key: %w", err)
	}
	_, err = fmt.Fprintln(stdout, base64.StdEncoding.EncodeToString(publicKey))
	return err
}

// runSign prints the signature of a firmware file for one model and version.
func runSign(args []string, stdout io.Writer) error {
	flags := flag.NewFlagSet("wattkeep sign", flag.ContinueOnError)
	keyPath := flags.String("key", "", "`path` of the private key")
	model := flags.String("model", "", "model `code`, such as WK-1500")
	version := flags.String("version", "", "release `version`, such as 1.6.0")
	if err := flags.Parse(args); err != nil {
		return err
	}
	if *keyPath == "" || flags.NArg() != 1 {
		return errors.New("usage: wattkeep sign --key KEY_FILE --model MODEL --version VERSION FIRMWARE_FILE")
	}
	privateKey, err := firmware.ReadPrivateKey(*keyPath)
	if err != nil {
		return fmt.Errorf("read private key %s: %w", *keyPath, err)
	}
	file, err := os.Open(flags.Arg(0))
	if err != nil {
		return err
	}
	manifest, err := firmware.NewManifest(*model, *version, file)
	if err := errors.Join(err, file.Close()); err != nil {
		return err
	}
	_, err = fmt.Fprintln(stdout, manifest.Sign(privateKey))
	return err
}
