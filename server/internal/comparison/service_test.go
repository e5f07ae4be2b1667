package comparison_test

import (
	"image/color"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
)

// fixture is a Starter user with two uploads, of which the fake model prefers the red one.
type fixture struct {
	server     *apitest.Server
	client     *apitest.Client
	red, black api.Thumbnail
}

func startFixture(t *testing.T, options ...apitest.Option) fixture {
	t.Helper()
	server := apitest.Start(t, options...)
	client := server.CreateUser(plan.Starter)
	return fixture{server, client, client.UploadColor(color.RGBA{R: 255, A: 255}), client.UploadColor(color.Black)}
}

func (f fixture) assertNothingStoredOrCharged(t *testing.T) {
	t.Helper()
	assert.Zero(t, f.client.GetAnalytics("").GradeCount)
	assert.Empty(t, f.client.GetDetail(f.red).Comparisons)
	assert.Zero(t, f.client.GetUsage().Comparisons.UsedCount)
}

func TestScoresOf78And80AreTieWithReasons(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.server.AI.SetOverallScores(78, 80)

	actual := f.client.CreateComparison(f.red, f.black)

	assert.Equal(t, []int{78, 80}, []int{actual.GradeA.Overall, actual.GradeB.Overall})
	assert.Equal(t, api.ComparisonWinnerTie, actual.Winner)
	assert.Len(t, actual.Reasons, 3)
}

func TestComparisonUsesOneComparisonAndNoGradings(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.client.CreateComparison(f.red, f.black)

	usage := f.client.GetUsage()
	assert.Equal(t, 1, usage.Comparisons.UsedCount)
	assert.Zero(t, usage.Gradings.UsedCount)
}

func TestComparisonSendsBothImagesInOneRoundTrip(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.client.CreateComparison(f.red, f.black)

	assert.Len(t, f.server.AI.LastGradeRequests(), 2)
	assert.Equal(t, 2, f.server.AI.GradeCallCount())
}

func TestSwappingSlotsSwapsWinnerAndGrades(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	original, swapped := f.client.CreateComparison(f.red, f.black), f.client.CreateComparison(f.black, f.red)

	assert.Equal(t, api.ComparisonWinnerA, original.Winner)
	assert.Equal(t, api.ComparisonWinnerB, swapped.Winner)
	assert.Equal(t, removeIdentity(original.GradeA), removeIdentity(swapped.GradeB))
	assert.Equal(t, removeIdentity(original.GradeB), removeIdentity(swapped.GradeA))
}

func removeIdentity(source api.Grade) api.Grade {
	source.ID, source.CreatedAt = api.ID{}, time.Time{}
	return source
}

func TestIdenticalImagesAreGradedOnceWithoutConflictingTitles(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	response := f.client.PostFile("/images", apitest.EncodePNG(t, 64, 36, color.Black), map[string]string{"platform": "youtube", "title": "Copy"})
	f.server.AI.SetOverallScores(90, 40)

	actual := f.client.CreateComparison(apitest.Decode[api.Thumbnail](response, http.StatusCreated), f.black)

	assert.Equal(t, api.ComparisonWinnerTie, actual.Winner)
	require.Equal(t, 1, f.server.AI.GradeCallCount())
	assert.Empty(t, f.server.AI.LastGradeRequests()[0].Title)
}

func TestSameThumbnailInBothSlotsIsInvalid(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	body := f.client.PostComparison(f.red, f.red).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	assert.Contains(t, body.Message, "thumbBId")
}

func TestAnotherUsersThumbnailCannotBeComparedInEitherSlot(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	foreign := f.server.CreateUser(plan.Starter).UploadColor(color.White)

	f.client.PostComparison(foreign, f.red).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	f.client.PostComparison(f.red, foreign).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Zero(t, f.server.AI.GradeCallCount())
}

func TestComparisonCanBeReopenedFromEitherThumbnail(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	first, second := f.client.CreateComparison(f.red, f.black), f.client.CreateComparison(f.black, f.red)

	assert.Equal(t, []api.Comparison{second, first}, f.client.GetDetail(f.red).Comparisons)
	assert.Equal(t, []api.Comparison{second, first}, f.client.GetDetail(f.black).Comparisons)
	assert.Equal(t, first, apitest.Decode[api.Comparison](f.client.Get("/comparisons/"+first.ID.String()), http.StatusOK))
}

func TestComparisonGradesJoinHistoryAndAnalytics(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	actual := f.client.CreateComparison(f.red, f.black)

	assert.Equal(t, []api.Grade{actual.GradeA}, f.client.GetDetail(f.red).Grades)
	assert.Equal(t, []api.Grade{actual.GradeB}, f.client.GetDetail(f.black).Grades)
	assert.Equal(t, 2, f.client.GetAnalytics("").GradeCount)
}

func TestDeletingThumbnailDeletesComparisonAndKeepsOtherGrade(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	created := f.client.CreateComparison(f.red, f.black)

	f.client.Delete("/thumbnails/" + f.black.ID.String()).RequireStatus(http.StatusNoContent)

	f.client.Get("/comparisons/"+created.ID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Equal(t, []api.Grade{created.GradeA}, f.client.GetDetail(f.red).Grades)
}

func TestFourSimultaneousComparisonsStopAtLimitOfTwo(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	statusCounts := apitest.CountStatuses(4, func(int) apitest.Response { return f.client.PostComparison(f.red, f.black) })

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusPaymentRequired: 2}, statusCounts)
	assert.Equal(t, 4, f.server.AI.GradeCallCount())
}

func TestResentComparisonReturnsSameResultForOneCharge(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	client := f.client.WithIdempotencyKey("first-comparison")

	first, second := client.CreateComparison(f.red, f.black), client.CreateComparison(f.red, f.black)

	assert.Equal(t, first, second)
	assert.Equal(t, 1, client.GetUsage().Comparisons.UsedCount)
}

func TestRefusedComparisonStoresAndChargesNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.server.AI.SetMode(fake.AIModeRefusal)

	f.client.PostComparison(f.red, f.black).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeAiRefused)

	f.assertNothingStoredOrCharged(t)
}

func TestComparisonTimeoutStoresAndChargesNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t, apitest.WithTimeout(200*time.Millisecond))
	f.server.AI.SetMode(fake.AIModeTimeout)

	f.client.PostComparison(f.red, f.black).RequireError(http.StatusGatewayTimeout, api.ErrorCodeAiTimeout)

	f.assertNothingStoredOrCharged(t)
}

func TestDeletingSlotBDuringComparisonStoresAndChargesNothing(t *testing.T) {
	t.Parallel()
	blockingAI := apitest.NewBlockingAI()
	defer blockingAI.Release()
	f := startFixture(t, blockingAI.Install)
	responses := make(chan apitest.Response, 1)
	go func() { responses <- f.client.PostComparison(f.red, f.black) }()
	<-blockingAI.Started

	f.client.Delete("/thumbnails/" + f.black.ID.String()).RequireStatus(http.StatusNoContent)
	blockingAI.Release()

	(<-responses).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	f.assertNothingStoredOrCharged(t)
}
