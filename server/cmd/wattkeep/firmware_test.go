package main

import (
	"crypto/ed25519"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func runForBase64(t *testing.T, run func([]string, io.Writer) error, args ...string) []byte {
	var stdout strings.Builder
	require.NoError(t, run(args, &stdout))
	decoded, err := base64.StdEncoding.DecodeString(stdout.String())
	require.NoError(t, err)
	return decoded
}

func createKey(t *testing.T) (keyPath string, publicKey ed25519.PublicKey) {
	keyPath = filepath.Join(t.TempDir(), "signing.pem")
	return keyPath, runForBase64(t, runKeygen, "--out", keyPath)
}

func TestSignCoversTheNormalizedModelAndVersionAndTheFileHash(t *testing.T) {
	keyPath, publicKey := createKey(t)
	content, filePath := []byte("firmware image"), filepath.Join(t.TempDir(), "image.bin")
	require.NoError(t, os.WriteFile(filePath, content, 0o600))

	signature := runForBase64(t, runSign, "--key", keyPath, "--model", "wk-1500", "--version", "v1.6", filePath)

	assert.True(t, ed25519.Verify(publicKey, fmt.Appendf(nil, "WK-1500\n1.6.0\n%x", sha256.Sum256(content)), signature))
}

func TestKeygenMakesTheKeyReadableByItsOwnerOnly(t *testing.T) {
	keyPath, _ := createKey(t)

	info, err := os.Stat(keyPath)

	require.NoError(t, err)
	assert.Equal(t, os.FileMode(0o600), info.Mode().Perm())
}

func TestKeygenDoesNotOverwriteAKey(t *testing.T) {
	keyPath, _ := createKey(t)

	assert.ErrorIs(t, runKeygen([]string{"--out", keyPath}, io.Discard), os.ErrExist)
}

func TestSignNamesAKeyFileThatIsNotAKey(t *testing.T) {
	filePath := filepath.Join(t.TempDir(), "image.bin")
	require.NoError(t, os.WriteFile(filePath, []byte("firmware image"), 0o600))

	err := runSign([]string{"--key", filePath, "--model", "WK-1500", "--version", "1.6.0", filePath}, io.Discard)

	assert.ErrorContains(t, err, "image.bin: expected a PEM block")
}
