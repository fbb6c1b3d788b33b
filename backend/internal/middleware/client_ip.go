package middleware

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// resolveClientIP returns the nearest address that is not a trusted proxy. It reads X-Forwarded-For
// from the right, because a client can put anything to the left of what the proxies appended.
func resolveClientIP(r *http.Request, trustedProxies []netip.Prefix) string {
	peer, err := netip.ParseAddrPort(r.RemoteAddr)
	if err != nil {
		return r.RemoteAddr
	}
	clientIP := peer.Addr().Unmap()
	forwardedIPs := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, text := range slices.Backward(forwardedIPs) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(clientIP) })
		forwardedIP, err := netip.ParseAddr(strings.TrimSpace(text))
		if !isTrusted || err != nil {
			break
		}
		clientIP = forwardedIP.Unmap()
	}
	return clientIP.String()
}
