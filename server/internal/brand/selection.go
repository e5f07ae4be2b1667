package brand

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/database"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/user"
)

// Selection is the brand material of one generation. Profile is the zero value without a profile.
type Selection struct {
	Profile  ProfileSettings
	Elements []Element
}

// ResolveSelection loads what a generation request names. Nil elementIDs means a Pro user's default-on elements.
func ResolveSelection(tx *gorm.DB, account user.User, profileID *uuid.UUID, elementIDs *[]uuid.UUID) (Selection, error) {
	var selection Selection
	if profileID != nil {
		if err := account.RequirePro("profileId"); err != nil {
			return Selection{}, err
		}
		profile, err := database.TakeOwned[Profile](tx, "profile", account.ID, *profileID)
		if err != nil {
			return Selection{}, err
		}
		selection.Profile = profile.ProfileSettings
	}

	var err error
	if elementIDs != nil {
		selection.Elements, err = takeElements(tx, account, *elementIDs)
	} else if plan.Get(account.Plan).HasProFeatures {
		err = tx.Order("created_at, id").Find(&selection.Elements, "user_id = ? AND default_on", account.ID).Error
	}
	return selection, err
}

func takeElements(tx *gorm.DB, account user.User, ids []uuid.UUID) ([]Element, error) {
	if len(ids) > MaxElementsPerGeneration {
		return nil, apperror.NewInvalidField("elementIds", "count %d exceeds limit %d", len(ids), MaxElementsPerGeneration)
	}
	if len(ids) == 0 {
		return nil, nil
	}
	if err := account.RequirePro("elementIds"); err != nil {
		return nil, err
	}
	var elements []Element
	for index, id := range ids {
		if slices.Contains(ids[:index], id) {
			return nil, apperror.NewInvalidField("elementIds", "contains %s twice", id)
		}
		element, err := database.TakeOwned[Element](tx, "element", account.ID, id)
		if err != nil {
			return nil, err
		}
		elements = append(elements, element)
	}
	return elements, nil
}
