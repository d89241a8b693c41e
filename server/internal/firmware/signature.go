package firmware

import (
	"crypto/ed25519"
	"crypto/x509"
	"encoding/base64"
	"encoding/pem"
	"errors"
	"fmt"
	"os"
	"path/filepath"
)

const privateKeyPEMType = "PRIVATE KEY"

func (m Manifest) encodeMessage() []byte {
	return []byte(m.Model + "\n" + m.Version + "\n" + m.SHA256)
}

// Sign returns the manifest's Ed25519 signature in base64.
func (m Manifest) Sign(privateKey ed25519.PrivateKey) string {
	return base64.StdEncoding.EncodeToString(ed25519.Sign(privateKey, m.encodeMessage()))
}

// Verify reports whether signature, in base64, was made for the manifest by publicKey's owner.
func (m Manifest) Verify(publicKey ed25519.PublicKey, signature string) bool {
	decoded, err := base64.StdEncoding.Strict().DecodeString(signature)
	return err == nil && ed25519.Verify(publicKey, m.encodeMessage(), decoded)
}

// WritePrivateKey stores privateKey at path as PKCS #8 PEM, readable by its owner only.
// It never overwrites a file, since stations trust only the key that they were built with.
func WritePrivateKey(path string, privateKey ed25519.PrivateKey) error {
	der, err := x509.MarshalPKCS8PrivateKey(privateKey)
	if err != nil {
		return err
	}
	file, err := os.OpenFile(filepath.Clean(path), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	return errors.Join(pem.Encode(file, &pem.Block{Type: privateKeyPEMType, Bytes: der}), file.Sync(), file.Close())
}

// ReadPrivateKey is the inverse of WritePrivateKey.
func ReadPrivateKey(path string) (ed25519.PrivateKey, error) {
	document, err := os.ReadFile(filepath.Clean(path))
	if err != nil {
		return nil, err
	}
	block, _ := pem.Decode(document)
	if block == nil || block.Type != privateKeyPEMType {
		return nil, errors.New("expected a PEM block of type " + privateKeyPEMType)
	}
	key, err := x509.ParsePKCS8PrivateKey(block.Bytes)
	if err != nil {
		return nil, fmt.Errorf("parse private key: %w", err)
	}
	privateKey, isEd25519 := key.(ed25519.PrivateKey)
	if !isEd25519 {
		return nil, fmt.Errorf("expected an Ed25519 key, found %T", key)
	}
	return privateKey, nil
}
