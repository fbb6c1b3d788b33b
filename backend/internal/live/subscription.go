package live

import (
	"slices"
	"sync"

	"github.com/google/uuid"

	"tapshift/backend/api"
)

// subscriber is the receiving end of one connection. Repeated topics are merged, so a slow
// client never blocks the Hub and holds at most one entry per topic.
type subscriber struct {
	// hasTopics receives a value after a topic is added to pendingTopics.
	hasTopics chan struct{}
	// audienceIDs and pendingTopics are guarded by the registry's mutex.
	audienceIDs   []uuid.UUID
	pendingTopics []api.LiveTopic
}

func newSubscriber() *subscriber {
	return &subscriber{hasTopics: make(chan struct{}, 1)}
}

// registry routes signals to subscribers by audience id.
type registry struct {
	mutex       sync.Mutex
	subscribers map[uuid.UUID][]*subscriber
}

func newRegistry() *registry {
	return &registry{subscribers: map[uuid.UUID][]*subscriber{}}
}

// setAudiences replaces the audiences of target. An empty audienceIDs unsubscribes it.
func (r *registry) setAudiences(target *subscriber, audienceIDs []uuid.UUID) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, audienceID := range target.audienceIDs {
		r.subscribers[audienceID] = slices.DeleteFunc(r.subscribers[audienceID], func(other *subscriber) bool { return other == target })
		if len(r.subscribers[audienceID]) == 0 {
			delete(r.subscribers, audienceID)
		}
	}
	target.audienceIDs = audienceIDs
	for _, audienceID := range audienceIDs {
		r.subscribers[audienceID] = append(r.subscribers[audienceID], target)
	}
}

func (r *registry) dispatchSignals(signals []signal) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, signal := range signals {
		for _, target := range r.subscribers[signal.AudienceID] {
			if !slices.Contains(target.pendingTopics, signal.Topic) {
				target.pendingTopics = append(target.pendingTopics, signal.Topic)
			}
			select {
			case target.hasTopics <- struct{}{}:
			default:
			}
		}
	}
}

// takeTopics returns and clears the pending topics, which an earlier call may have emptied.
func (r *registry) takeTopics(target *subscriber) []api.LiveTopic {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	topics := target.pendingTopics
	target.pendingTopics = nil
	return topics
}
