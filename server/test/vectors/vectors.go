// Package vectors loads the JSON cases that the app's tests and the server's tests share.
package vectors

import (
	"encoding/json"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"
	"testing"

	"github.com/stretchr/testify/require"
)

// Load decodes the file name of the repository's test/vectors directory into target.
func Load(t testing.TB, name string, target any) {
	t.Helper()
	_, sourcePath, _, _ := runtime.Caller(0)
	directory := os.DirFS(filepath.Join(filepath.Dir(sourcePath), "../../../test/vectors"))
	content, err := fs.ReadFile(directory, name)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, target))
}
