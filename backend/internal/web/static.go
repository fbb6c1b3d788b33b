package web

import (
	"crypto/sha256"
	"embed"
	"encoding/hex"
	"io/fs"
	"net/http"
	"path"
	"sync"
)

//go:embed static
var staticFiles embed.FS

// getStaticVersion returns a hash of all static files. It is part of their URLs, so browsers may cache them indefinitely.
var getStaticVersion = sync.OnceValue(func() string {
	hash := sha256.New()
	err := fs.WalkDir(staticFiles, "static", func(filePath string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := staticFiles.ReadFile(filePath)
		hash.Write(content)
		return err
	})
	if err != nil {
		panic(err)
	}
	return hex.EncodeToString(hash.Sum(nil)[:6])
})

func getStaticURL(fileName string) string {
	return "/admin/static/" + getStaticVersion() + "/" + fileName
}

func serveStaticFile(w http.ResponseWriter, r *http.Request) {
	if r.PathValue("version") == getStaticVersion() {
		w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	}
	http.ServeFileFS(w, r, staticFiles, path.Join("static", r.PathValue("file"))) //nolint:gosec // staticFiles holds only public files.
}
