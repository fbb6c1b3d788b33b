package auth

import (
	"slices"

	"tapshift/backend/internal/i18n"
)

// StoreLink is the app's page in a store.
type StoreLink struct{ StoreName, URL string }

// ListStoreLinks returns the links that are configured.
func (s *Service) ListStoreLinks() []StoreLink {
	links := []StoreLink{{"App Store", s.config.AppStoreURL}, {"Google Play", s.config.PlayStoreURL}}
	return slices.DeleteFunc(links, func(link StoreLink) bool { return link.URL == "" })
}

// formatAppParagraph returns the paragraph of an invitation that says where to get the app.
func (s *Service) formatAppParagraph(localizer i18n.Localizer) string {
	links := s.ListStoreLinks()
	if len(links) == 0 {
		return localizer.Translate("getApp.askInviter", nil)
	}
	paragraph := localizer.Translate("getApp.linksIntro", nil)
	for _, link := range links {
		paragraph += "\n" + link.StoreName + ": " + link.URL
	}
	return paragraph
}
