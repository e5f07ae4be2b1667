package apitest

import (
	"context"
	"sync"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/app"
)

// BlockingAI holds every image call until Release, even past the call's deadline.
type BlockingAI struct {
	ai.Client
	// Started receives one value for each call that has begun.
	Started chan struct{}
	// Release lets all calls continue. A test must call it before its server stops.
	Release  func()
	released chan struct{}
}

// NewBlockingAI returns a BlockingAI, whose Install method is an Option.
func NewBlockingAI() *BlockingAI {
	released := make(chan struct{})
	return &BlockingAI{Started: make(chan struct{}, 64), released: released, Release: sync.OnceFunc(func() { close(released) })}
}

// Install puts the BlockingAI in front of the application's client.
func (b *BlockingAI) Install(dependencies *app.Dependencies) {
	b.Client, dependencies.AI = dependencies.AI, b
}

// GenerateImage implements ai.Client.
func (b *BlockingAI) GenerateImage(ctx context.Context, request ai.ImageRequest) ([]byte, error) {
	b.Started <- struct{}{}
	<-b.released
	return b.Client.GenerateImage(context.WithoutCancel(ctx), request)
}

// GradeImages implements ai.Client, and blocks as GenerateImage does.
func (b *BlockingAI) GradeImages(ctx context.Context, requests ...ai.GradeRequest) ([]ai.Assessment, error) {
	b.Started <- struct{}{}
	<-b.released
	return b.Client.GradeImages(context.WithoutCancel(ctx), requests...)
}
