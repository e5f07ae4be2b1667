package main

import (
	"net/http"
	"sync"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"thumbstamp/server/internal/app"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/user"
	"thumbstamp/server/test/fake"
)

// controls serves the /dev routes, which steer the fakes.
type controls struct {
	app  *app.App
	ai   *fake.AIClient
	mail *fake.MailSender

	mutex  sync.Mutex
	aiMode fake.AIMode
}

// newRouter puts the /dev routes and the browser preview's CORS headers in front of the API.
func (d *controls) newRouter(apiHandler http.Handler) http.Handler {
	router := gin.New()
	router.Use(cors.New(cors.Config{
		AllowAllOrigins: true,
		AllowMethods:    []string{"GET", "POST", "PUT", "PATCH", "DELETE"},
		AllowHeaders:    []string{"Authorization", "Content-Type", "Idempotency-Key"},
		ExposeHeaders:   []string{"Retry-After"},
		MaxAge:          24 * time.Hour,
	}))
	router.GET("/dev/code", d.getCode)
	router.GET("/dev/ai", d.getAI)
	router.PUT("/dev/ai", d.setAI)
	router.PUT("/dev/plan", d.setPlan)
	router.POST("/dev/session", d.createSession)
	router.NoRoute(func(c *gin.Context) {
		c.Status(http.StatusOK) // Gin presets 404 here.
		apiHandler.ServeHTTP(c.Writer, c.Request)
	})
	return router
}

func (d *controls) getCode(c *gin.Context) {
	email, err := user.NormalizeEmail(c.Query("email"))
	if abortOnError(c, err) {
		return
	}
	code := d.mail.LastCode(email)
	if code == "" {
		c.JSON(http.StatusNotFound, gin.H{"code": "not_found", "message": "no code was sent to this email"})
		return
	}
	c.JSON(http.StatusOK, gin.H{"code": code})
}

func (d *controls) getAI(c *gin.Context) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	c.JSON(http.StatusOK, gin.H{"mode": d.aiMode, "imageCallCount": d.ai.ImageCallCount(), "gradeCallCount": d.ai.GradeCallCount()})
}

func (d *controls) setAI(c *gin.Context) {
	var body struct {
		Mode          fake.AIMode `json:"mode" binding:"oneof=ok refusal timeout error"`
		DelayMs       *int        `json:"delayMs" binding:"omitnil,min=0"`
		OverallScores []int       `json:"overallScores" binding:"dive,min=0,max=100"`
	}
	if abortOnError(c, c.ShouldBindJSON(&body)) {
		return
	}
	d.mutex.Lock()
	defer d.mutex.Unlock()
	d.aiMode = body.Mode
	d.ai.SetMode(body.Mode)
	d.ai.SetOverallScores(body.OverallScores...)
	if body.DelayMs != nil {
		d.ai.SetDelay(time.Duration(*body.DelayMs) * time.Millisecond)
	}
	c.Status(http.StatusNoContent)
}

// setPlan starts a month-long cycle for a Starter user, and keeps the cycle of a paying one.
func (d *controls) setPlan(c *gin.Context) {
	var body struct {
		Email string  `json:"email"`
		Plan  plan.ID `json:"plan" binding:"oneof=starter creator pro"`
	}
	if abortOnError(c, c.ShouldBindJSON(&body)) {
		return
	}
	db := d.app.DB.WithContext(c.Request.Context())
	account, err := findOrCreateUser(db, body.Email)
	if abortOnError(c, err) {
		return
	}
	now := time.Now()
	period := plan.Period{Start: now, End: now.AddDate(0, 1, 0)}
	if account.Plan != plan.Starter {
		period = account.GetPeriod(now)
	}
	if !abortOnError(c, user.SetPlan(db, account.ID, body.Plan, period)) {
		c.Status(http.StatusNoContent)
	}
}

// createSession signs in without a code, for the one-tap test logins.
func (d *controls) createSession(c *gin.Context) {
	var body struct {
		Email string `json:"email"`
	}
	if abortOnError(c, c.ShouldBindJSON(&body)) {
		return
	}
	account, err := findOrCreateUser(d.app.DB.WithContext(c.Request.Context()), body.Email)
	if abortOnError(c, err) {
		return
	}
	token, err := d.app.Auth.CreateSession(c.Request.Context(), account.ID)
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, gin.H{"token": token})
	}
}

func findOrCreateUser(db *gorm.DB, email string) (user.User, error) {
	email, err := user.NormalizeEmail(email)
	if err != nil {
		return user.User{}, err
	}
	return user.FindOrCreate(db, email, time.Now())
}

func abortOnError(c *gin.Context, err error) (isAborted bool) {
	if err != nil {
		c.AbortWithStatusJSON(http.StatusBadRequest, gin.H{"code": "invalid_request", "message": err.Error()})
	}
	return err != nil
}
